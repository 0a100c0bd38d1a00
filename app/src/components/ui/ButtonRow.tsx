import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack } from './Layout';

/** Buttons that share a line, and take one each where their words would not fit. The main one comes last. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row wrap align="flex-start">
      {Children.map(
        children,
        child =>
          isValidElement(child) && <Stack style={styles.share}>{child}</Stack>,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ share: { flexGrow: 1, flexShrink: 1 } });
