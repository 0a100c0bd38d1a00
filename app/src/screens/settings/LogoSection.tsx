import type { ReactElement } from 'react';
import { Image } from 'react-native';
import { Box, Button, Row, Section, Text } from '../../components/ui';
import { useProjection } from '../../hooks/useProjection';
import { businessLogo } from '../../projections/businessLogo';
import { pickLogo } from '../../services/photoPicker';
import { radius, space, themedStyles } from '../../theme';
import { edit } from '../../usecases/edit';

async function chooseLogo(): Promise<void> {
  const dataUri = await pickLogo();
  if (dataUri) await edit('business.setLogo', { dataUri });
}

export function LogoSection(): ReactElement {
  const styles = useStyles();
  const uri = useProjection(businessLogo);
  return (
    <Section
      title="Logo"
      action={{ label: uri ? 'Change logo' : 'Add logo', onPress: chooseLogo }}
    >
      {uri ? (
        <Row spread>
          <Box style={styles.paper}>
            <Image
              source={{ uri }}
              alt="Your logo"
              role="img"
              accessibilityLabel="Your logo"
              resizeMode="contain"
              style={styles.logo}
            />
          </Box>
          <Button
            danger
            variant="quiet"
            label="Remove logo"
            onPress={() => edit('business.setLogo', { dataUri: null })}
          />
        </Row>
      ) : (
        <Text colour="muted">It heads your quotes and invoices.</Text>
      )}
    </Section>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  // White in both themes, as it is printed.
  paper: {
    padding: space.sm,
    borderRadius: radius.md,
    backgroundColor: colours.onSolid,
  },
  logo: { width: 140, height: 64 },
}));
