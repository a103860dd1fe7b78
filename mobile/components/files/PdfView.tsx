import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import Pdf from 'react-native-pdf';
import { AppText, LoadingState } from '@/components/core';
import { useLateUnmount } from '@/components/core/DialogLayer';
import { forgetLocalFile } from '@/lib/files/localFile';
import { PdfFailed } from './PdfFailed';

let isFolderSwept = false;

/** The viewer reads only files. The first one to open clears any copy that a crash left behind. */
async function plainCopy(bytes: Uint8Array): Promise<string> {
  const folder = new Directory(Paths.cache, 'open-pdf');
  if (folder.exists && !isFolderSwept) folder.delete();
  isFolderSwept = true;
  if (!folder.exists) folder.create();
  const file = new File(folder, `${randomUUID()}.pdf`);
  file.create();
  file.write(bytes);
  return file.uri;
}

export function PdfView({ bytes, label }: { bytes: Uint8Array; label: string }): ReactElement {
  const { height } = useWindowDimensions();
  const [uri, setUri] = useState<string>();
  const [failed, setFailed] = useState(false);
  const [place, setPlace] = useState('');
  // Android's viewer closes its document as it is unmounted, and a page still being drawn then crashes the app.
  useLateUnmount(Platform.OS === 'android');

  useEffect(() => {
    const copy = plainCopy(bytes);
    copy.then(setUri, () => setFailed(true));
    return () => void copy.then(forgetLocalFile, () => undefined);
  }, [bytes]);

  if (failed) return <PdfFailed />;
  if (!uri) return <LoadingState />;
  return (
    <View accessibilityLabel={label}>
      {/* Pages turn sideways, so that they do not fight the drawer's own scrolling. */}
      <Pdf
        horizontal
        enablePaging
        source={{ uri }}
        trustAllCerts={false}
        maxScale={5}
        onError={() => setFailed(true)}
        onPageChanged={(page, pages) => setPlace(pages > 1 ? `Page ${page} of ${pages}` : '')}
        style={{ height: height * 0.6 }}
      />
      <AppText variant="monoNote">{place}</AppText>
    </View>
  );
}
