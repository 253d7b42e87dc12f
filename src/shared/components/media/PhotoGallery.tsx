import { useState, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { cornerRadius } from '../../design/tokens';
import { Button } from '../basic/Button';
import { IconButton } from '../basic/IconButton';
import { Touchable } from '../basic/Touchable';
import { Row } from '../layout/Flex';
import { DarkScreenModal } from '../overlays/DarkScreenModal';
import { MediaImage } from './MediaImage';

export const THUMBNAIL_SIZE = 88;

interface PhotoGalleryProps extends PropsWithChildren {
  paths: string[];
  /** Adds a delete button to the enlarged photo. */
  onDelete?(path: string): void;
}

/** Thumbnails that enlarge when tapped. The children follow the last thumbnail. */
export function PhotoGallery({ paths, onDelete, children }: PhotoGalleryProps) {
  const [enlargedPath, setEnlargedPath] = useState<string | null>(null);
  const enlargedIndex = paths.findIndex(path => path === enlargedPath);
  return (
    <Row wrap>
      {paths.map((path, index) => (
        <Touchable
          key={path}
          aria-label={`Enlarge photo ${index + 1}`}
          style={styles.thumbnail}
          onPress={() => setEnlargedPath(path)}
        >
          <MediaImage path={path} label={`Photo ${index + 1}`} resizeMode="cover" />
        </Touchable>
      ))}
      {children}
      {enlargedIndex !== -1 && (
        <DarkScreenModal
          title={`Photo ${enlargedIndex + 1} of ${paths.length}`}
          onClose={() => setEnlargedPath(null)}
          controls={
            <>
              <IconButton
                icon="chevron-left"
                label="Previous photo"
                disabled={enlargedIndex === 0}
                onPress={() => setEnlargedPath(paths[enlargedIndex - 1])}
              />
              {onDelete && (
                <Button
                  variant="danger"
                  icon="trash-can-outline"
                  label="Delete photo"
                  onPress={() => onDelete(paths[enlargedIndex])}
                />
              )}
              <IconButton
                icon="chevron-right"
                label="Next photo"
                disabled={enlargedIndex === paths.length - 1}
                onPress={() => setEnlargedPath(paths[enlargedIndex + 1])}
              />
            </>
          }
        >
          <MediaImage path={paths[enlargedIndex]} label="Enlarged photo" resizeMode="contain" />
        </DarkScreenModal>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    overflow: 'hidden',
    borderRadius: cornerRadius.card,
  },
});
