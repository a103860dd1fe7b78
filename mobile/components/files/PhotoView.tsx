import { Image } from 'expo-image';
import { useMemo, useState, type ReactElement } from 'react';
import type { UploadFile } from '@/lib/api/multipart';
import { dataUri } from '@/lib/files/dataUri';
import { Enlargeable } from './Enlargeable';

export function PhotoView({ file, label }: { file: UploadFile; label: string }): ReactElement {
  const source = useMemo(() => ({ uri: dataUri(file.bytes, file.mime) }), [file]);
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  return (
    <Enlargeable>
      <Image
        source={source}
        accessibilityLabel={label}
        cachePolicy="none"
        allowDownscaling={false}
        contentFit="contain"
        onLoad={({ source: loaded }) => setAspectRatio(loaded.width / loaded.height)}
        style={{ width: '100%', aspectRatio }}
      />
    </Enlargeable>
  );
}
