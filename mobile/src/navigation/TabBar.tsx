import { radii, spacing } from '@cuelight/theme';
import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Clock from 'lucide-react-native/icons/clock';
import Mic from 'lucide-react-native/icons/mic';
import PenLine from 'lucide-react-native/icons/pen-line';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStartNote } from '../components/notes/useStartNote';
import { useDevice } from '../hooks/useRuntime';
import { Icon, type IconSource } from '../ui/Icon';
import { SCREEN_MARGIN } from '../ui/Screen';
import { Text } from '../ui/Text';
import { createStyles } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import type { TabParams } from './routes';

const TAB_ICONS: Record<keyof TabParams, IconSource> = {
  Jobs: Briefcase,
  Today: Clock,
  Plans: Sparkles,
  Settings,
};
const NOTE_BUTTON_SIZE = 64;
const NOTE_BUTTON_RISE = 12;

function NoteButton(): ReactElement {
  const styles = useStyles();
  const startNote = useStartNote();
  const isMicrophoneDenied = useDevice((state) => state.permissions.microphone === 'denied');
  return (
    <Touchable aria-label="Take a note" onPress={startNote} style={styles.noteButton}>
      <Icon source={isMicrophoneDenied ? PenLine : Mic} size={26} color="onPrimary" />
    </Touchable>
  );
}

/** Floats over the screens, with the note button raised at its centre. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  const tabs = state.routes.map((route, index) => {
    const isSelected = index === state.index;
    const color = isSelected ? 'primary' : 'textSecondary';
    function selectTab(): void {
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      navigation.navigate(route.name);
    }
    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-label={route.name}
        aria-selected={isSelected}
        onPress={selectTab}
        style={styles.tab}
      >
        <Icon source={TAB_ICONS[route.name as keyof TabParams]} size={22} color={color} />
        <Text
          variant="tiny"
          weight={isSelected ? 'bold' : 'semibold'}
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1}
        >
          {route.name}
        </Text>
      </Touchable>
    );
  });

  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.container,
        { paddingBottom: Math.max(insets.bottom - spacing.sm, spacing.md) },
      ]}
    >
      <View style={styles.backdrop} />
      <View role="tablist" style={styles.bar}>
        {tabs.slice(0, 2)}
        <View style={styles.noteButtonGap} />
        {tabs.slice(2)}
      </View>
      <NoteButton />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    bottom: 0,
    paddingTop: NOTE_BUTTON_RISE,
    pointerEvents: 'box-none',
  },
  // Hides the content that would show between the bar and the edge of the screen.
  backdrop: {
    position: 'absolute',
    top: NOTE_BUTTON_RISE + radii.banner,
    bottom: 0,
    left: -SCREEN_MARGIN,
    right: -SCREEN_MARGIN,
    backgroundColor: colors.background,
  },
  bar: {
    flexDirection: 'row',
    height: 66,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.banner,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px ${colors.shadow}, 0 2px 6px ${colors.shadow}`,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3 },
  noteButtonGap: { width: NOTE_BUTTON_SIZE + spacing.sm },
  noteButton: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    alignItems: 'center',
    width: NOTE_BUTTON_SIZE,
    height: NOTE_BUTTON_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: `0 6px 16px ${colors.primary}55`,
  },
}));
