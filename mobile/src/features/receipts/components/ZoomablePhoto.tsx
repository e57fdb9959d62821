import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';

export function ZoomablePhoto({ uri, label }: { uri: string; label: string }): ReactNode {
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  return (
    <View style={styles.frame} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
      <ResumableZoom>
        <Image
          source={{ uri }}
          style={{ width, height }}
          contentFit="contain"
          cachePolicy="none"
          // Small print has to stay sharp when it is enlarged.
          allowDownscaling={false}
          accessible
          accessibilityLabel={label}
        />
      </ResumableZoom>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
