import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { LOGO_SVG } from '../../../domain/documents/logo';

export function Logo({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <SvgXml xml={LOGO_SVG} width={size} height={size} />
    </View>
  );
}
