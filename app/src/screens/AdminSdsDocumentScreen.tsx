import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ScreenFrame } from '../components';
import { getEntryTitle } from '../components/sds/LibraryRow';
import { SheetPages, type PdfStatus } from '../components/sds/SheetPages';
import type { ScreenProps } from '../navigation/routes';

/** Shows one sheet of the library, independently of any product. */
export function AdminSdsDocumentScreen({ route }: ScreenProps<'AdminSdsDocument'>): ReactElement {
  const { entry } = route.params;
  const [status, setStatus] = useState<PdfStatus>('loading');
  return (
    <ScreenFrame
      title={getEntryTitle(entry)}
      subtitle={entry.productName ? entry.filename : undefined}
      isScrollable={false}
    >
      <SafeAreaView edges={['bottom']} style={styles.body}>
        <SheetPages
          documentId={entry.id}
          pageCount={entry.pageCount}
          status={status}
          onStatusChange={setStatus}
        />
      </SafeAreaView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
