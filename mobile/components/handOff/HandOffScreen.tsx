import { formatCoordinates } from '@sidehill/core/coordinates';
import { createGeoUri } from '@sidehill/core/geoUri';
import type { Marker } from '@sidehill/core/records';
import { SPACING } from '@sidehill/core/theme';
import type { ReactNode } from 'react';
import { Share, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useCopyCoordinates } from '@/components/ui/useCopyCoordinates';
import { QrCode } from './QrCode';

/** Gives a marker's name and position to a partner with no network. Notes and photo stay private. */
export function HandOffScreen({ marker }: { marker: Marker }): ReactNode {
  const copyCoordinates = useCopyCoordinates();
  // Decimal degrees whatever the user's format, since every GPS unit accepts them.
  const coordinates = formatCoordinates(marker, 'dd');

  return (
    <Screen title={marker.name}>
      <View style={styles.code}>
        <QrCode text={createGeoUri(marker)} size={264} />
        <Text color="secondaryText" style={styles.hint}>
          Your partner taps Marker, then Scan a code. It works with no signal, between iPhone and
          Android.
        </Text>
      </View>
      <Section title="For a satellite messenger or radio">
        <Text selectable variant="coordinates">
          {coordinates}
        </Text>
        <Row>
          <Button
            variant="outlined"
            icon="copy-outline"
            label="Copy"
            onPress={() => copyCoordinates(coordinates)}
          />
          <Button
            variant="outlined"
            icon="share-outline"
            label="Send"
            onPress={() => void Share.share({ message: `${marker.name}\n${coordinates}` })}
          />
        </Row>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { alignItems: 'center', gap: SPACING.md },
  hint: { textAlign: 'center' },
});
