import type { DocumentKind } from '@vanbook/core/documents/buildDocument';
import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, Platform } from 'react-native';
import {
  Box,
  Button,
  EmptyState,
  ErrorState,
  Page,
  Text,
} from '../../components/ui';
import { useDesk } from '../../hooks/useDesk';
import { useProjection } from '../../hooks/useProjection';
import type { ScreenProps } from '../../navigation/routes';
import { documentWording } from '../../projections/documents';
import { PdfViewer, prepareViewer } from '../../services/PdfViewer';
import { radius, space, themedStyles, useTheme } from '../../theme';
import { previewPdf, type Preview } from '../../usecases/documents/previewPdf';
import { shareMadePdf } from '../../usecases/documents/sharePdf';
import { now as presentInstant } from '../../usecases/edit';

const TITLES: Record<DocumentKind, string> = {
  quote: 'Quote',
  invoice: 'Invoice',
  receipt: 'Receipt',
  jobSheet: 'Job sheet',
  runSheet: 'Run sheet',
};

const SHARING =
  Platform.OS === 'web'
    ? ({ label: 'Download PDF', icon: 'download-outline' } as const)
    : ({ label: 'Share PDF', icon: 'share-outline' } as const);

export function PreviewScreen({ route }: ScreenProps<'Preview'>): ReactElement {
  const { kind, id } = route.params;
  const styles = useStyles();
  const { colours } = useTheme();
  const desk = useDesk();
  const [now, setNow] = useState(presentInstant);
  const wording = useProjection(documentWording, { kind, id, now });
  const [preview, setPreview] = useState<Preview>();
  const [failure, setFailure] = useState<unknown>();

  useEffect(prepareViewer, []);
  useEffect(() => {
    if (!wording) return;
    let wanted = true;
    setFailure(undefined);
    const making = previewPdf({ kind, id, now }).catch((error: unknown) => {
      if (wanted) setFailure(error);
      return undefined;
    });
    void making.then(made => wanted && setPreview(made));
    return () => {
      wanted = false;
      setPreview(undefined);
      void making.then(made => made?.pdf.discard());
    };
  }, [wording, kind, id, now]);

  if (wording === null) {
    return (
      <Page>
        <EmptyState
          icon="document-outline"
          tone="neutral"
          title="Nothing to preview"
          message="It has been deleted, or is not yours to see."
        />
      </Page>
    );
  }
  if (failure) {
    return (
      <Page title={TITLES[kind]}>
        <ErrorState error={failure} onRetry={() => setNow(presentInstant())} />
      </Page>
    );
  }

  const share = (
    <Button
      {...SHARING}
      large={!desk}
      disabled={!preview}
      onPress={() => preview && shareMadePdf(preview.printable, preview.pdf)}
    />
  );
  return (
    <Page
      title={TITLES[kind]}
      subtitle={preview?.printable.reference}
      scroll={false}
      actions={desk && share}
      footer={!desk && share}
    >
      <Box style={[styles.table, desk && styles.deskTable]}>
        {preview ? (
          <PdfViewer uri={preview.pdf.uri} onError={setFailure} />
        ) : (
          <Box style={styles.waiting}>
            <ActivityIndicator
              aria-label="Making the PDF"
              color={colours.action}
            />
            <Text colour="muted">Making the PDF…</Text>
          </Box>
        )}
      </Box>
    </Page>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  table: { flex: 1, overflow: 'hidden', backgroundColor: colours.field },
  deskTable: {
    marginHorizontal: space.lg,
    marginBottom: space.lg,
    borderRadius: radius.lg,
  },
  waiting: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
}));
