import { Image, StyleSheet, View, type ImageResizeMode } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useMediaUri } from '../../../core/media/useMediaUri';
import { createStyleHook } from '../../design/palette';
import { spacing } from '../../design/tokens';
import { SecondaryText } from '../basic/AppText';
import { Icon } from '../basic/Icon';

interface MediaImageProps {
  path: string;
  label: string;
  resizeMode: ImageResizeMode;
}

/** Fills its parent with a photo or signature, or with the reason why it is absent. */
export function MediaImage({ path, label, resizeMode }: MediaImageProps) {
  const styles = useStyles();
  const { data: uri, isPending, isError } = useMediaUri(path);
  if (uri) {
    return (
      <Image
        accessible
        aria-label={label}
        source={{ uri }}
        resizeMode={resizeMode}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
      {isPending ? (
        <ActivityIndicator aria-label="Loading" size={20} />
      ) : (
        <>
          <Icon name={isError ? 'cloud-off-outline' : 'image-off-outline'} color="secondaryText" />
          <SecondaryText variant="caption" align="center">
            {isError ? 'Not loaded' : 'File missing'}
          </SecondaryText>
        </>
      )}
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: palette.divider,
  },
}));
