import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Type from 'lucide-react-native/icons/type';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../hooks/useRuntime';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Screen, ScreenScroll } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import libraries from './libraryLicences.json';

const CREDITS = [
  {
    icon: MapIcon,
    title: 'Routes, addresses and time zones',
    subtitle: '© OpenStreetMap contributors, ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    icon: MapPin,
    title: 'Towns',
    subtitle: 'GeoNames, CC BY 4.0',
    url: 'https://www.geonames.org',
  },
  {
    icon: Type,
    title: 'Figtree typeface',
    subtitle: 'The Figtree Project Authors, SIL OFL 1.1',
    url: 'https://github.com/erikdkennedy/figtree',
  },
];

export function LicencesScreen(): ReactElement {
  const { links } = useServices();
  const [openLibrary, setOpenLibrary] = useState<(typeof libraries)[number] | null>(null);
  return (
    <Screen>
      <ScreenHeader title="Licences and credits" exit="back" />
      <ScreenScroll>
        <Section title="Data and design">
          <ListGroup>
            {CREDITS.map(({ url, ...row }) => (
              <ListRow key={url} {...row} onPress={() => void links.openUrl(url)} />
            ))}
          </ListGroup>
        </Section>
        <Section title="Open-source software">
          <ListGroup>
            {libraries.map((library) => (
              <ListRow
                key={library.name}
                title={library.name}
                subtitle={library.licence}
                onPress={() => setOpenLibrary(library)}
              />
            ))}
          </ListGroup>
        </Section>
      </ScreenScroll>
      {openLibrary && (
        <Sheet title={openLibrary.name} onClose={() => setOpenLibrary(null)}>
          <Text variant="caption" color="textSecondary">
            {openLibrary.text}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}
