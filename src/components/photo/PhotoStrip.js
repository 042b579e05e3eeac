import { FlatList, StyleSheet } from 'react-native';
import { PhotoTile } from './PhotoTile';

/** A sideways row of thumbnails that open the viewer. Nothing when there are no photos. */
export function PhotoStrip({ photos, size, style }) {
  if (!photos.length) return null;
  return (
    <FlatList
      horizontal
      data={photos}
      keyExtractor={(photo) => photo.id}
      renderItem={({ index }) => <PhotoTile photos={photos} index={index} size={size} />}
      initialNumToRender={6}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={[styles.strip, style]}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ strip: { flexGrow: 0 }, content: { gap: 8 } });
