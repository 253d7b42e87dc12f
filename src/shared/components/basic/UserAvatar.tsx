import { View } from 'react-native';
import { Avatar } from 'react-native-paper';
import { createStyleHook, usePalette } from '../../design/palette';
import { fontFamilies } from '../../design/tokens';

function getInitials(displayName: string): string {
  const words = displayName.split(/\s+/).filter(Boolean).slice(0, 2);
  return words.map(word => Array.from(word)[0].toUpperCase()).join('');
}

export function UserAvatar({ displayName, size = 40 }: { displayName: string; size?: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden>
      <Avatar.Text
        label={getInitials(displayName)}
        size={size}
        color={usePalette().accent}
        style={styles.avatar}
        labelStyle={[styles.label, { fontSize: size * 0.36 }]}
      />
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  avatar: { backgroundColor: palette.tile },
  label: { fontFamily: fontFamilies.extraBold },
}));
