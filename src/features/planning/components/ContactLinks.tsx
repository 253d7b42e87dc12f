import { Linking, Platform, StyleSheet, View } from 'react-native';
import { formatCustomerAddress, type Customer } from '../../../domain/masterData/customer';
import { IconButton } from '../../../shared/components/basic/IconButton';
import { spacing } from '../../../shared/design/tokens';
import { useAsyncAction } from '../../../shared/feedback/useAsyncAction';

const MAP_URL_PREFIX = Platform.OS === 'ios' ? 'maps:?q=' : 'geo:0,0?q=';

/** The "(0)" in "+49 (0)40 123" is the trunk prefix, which is not dialled after a country code. */
function buildCallUrl(phoneNumber: string): string {
  return `tel:${phoneNumber.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^\d+]/g, '')}`;
}

export function ContactLinks({ customer }: { customer: Customer }) {
  const { runAction: openUrl } = useAsyncAction((url: string) => Linking.openURL(url));
  const { name, contactPhone } = customer;
  const address = formatCustomerAddress(customer);
  return (
    <View style={styles.links}>
      {contactPhone !== null && (
        <IconButton
          icon="phone-outline"
          color="accent"
          label={`Call ${name}`}
          onPress={() => openUrl(buildCallUrl(contactPhone))}
        />
      )}
      {address !== null && (
        <IconButton
          icon="map-marker-outline"
          color="accent"
          label={`Show ${name} on the map`}
          onPress={() => openUrl(MAP_URL_PREFIX + encodeURIComponent(address))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', marginHorizontal: -spacing.sm },
});
