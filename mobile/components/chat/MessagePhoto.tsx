import type { Message } from '@crew-travel/contract/chat/chat';
import { senderLabel } from '@crew-travel/contract/chat/chatRules';
import { Image } from 'expo-image';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Note, Tappable } from '@/components/core';
import { useFile, type FileSource } from '@/hooks/api/useFiles';
import { travelPaths } from '@/lib/api/travelPaths';
import { isOffline } from '@/lib/api/errors';
import { dataUri } from '@/lib/files/dataUri';
import { radius, space, usePalette } from '@/theme';
import { useThreadSetting } from './threadContext';

/** An image is drawn by its content, so one type stands for all three. */
export function photoOf({ photoUrl, weekendId }: Message): FileSource {
  return { fileUrl: photoUrl ?? '', mime: 'image/jpeg', list: travelPaths.chat.messages(weekendId) };
}

/** Of a fixed size, so that the thread does not move when it arrives. */
export function Thumbnail({ source }: { source: FileSource }): ReactElement {
  const palette = usePalette();
  const { data, error } = useFile(source);
  const image = useMemo(() => data && { uri: dataUri(data.bytes, data.mime) }, [data]);
  return (
    <View style={[styles.frame, { backgroundColor: palette.well }]}>
      {image ? (
        <Image source={image} accessibilityLabel="Photo" cachePolicy="none" style={StyleSheet.absoluteFill} />
      ) : (
        <>
          <Icon name="image" size={24} tone="quiet" />
          <Note>
            {!error ? 'Loading the photo' : isOffline(error) ? 'Needs a connection' : 'Could not be loaded'}
          </Note>
        </>
      )}
    </View>
  );
}

export function MessagePhoto({ message }: { message: Message }): ReactElement {
  const { openActions } = useThreadSetting();
  return (
    <Tappable aria-label={`Open the photo from ${senderLabel(message)}`} onPress={() => openActions(message)}>
      <Thumbnail source={photoOf(message)} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 224,
    maxWidth: '100%',
    height: 168,
    marginVertical: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.tile,
    overflow: 'hidden',
  },
});
