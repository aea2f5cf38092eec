import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/ui/usePalette';
import { RADIUS, SPACING } from '@/lib/theme/metrics';
import type { Tone } from '@/lib/theme/palette';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface IllustrationTile {
  icon: IconName;
  tone: Tone;
}

interface StateMessageProps {
  /** One tile, or three that fan out. */
  tiles: readonly IllustrationTile[];
  title: string;
  message?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function TileIllustration({ tiles }: { tiles: readonly IllustrationTile[] }): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.tiles}>
      {tiles.map(({ icon, tone }, index) => {
        const offset = index - (tiles.length - 1) / 2;
        const transform = [{ translateY: Math.abs(offset) * 10 }, { rotate: `${offset * 9}deg` }];
        return (
          <View
            key={icon}
            style={[
              styles.tile,
              { backgroundColor: palette.tones[tone].container, transform, zIndex: offset === 0 ? 1 : 0 },
            ]}
          >
            <Icon name={icon} size={32} color={tone} />
          </View>
        );
      })}
    </View>
  );
}

/** The body of an empty, no-result, deleted or error state. */
export function StateMessage({ tiles, title, message, children }: StateMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      <TileIllustration tiles={tiles} />
      <Text role="heading" aria-level={1} variant={tiles.length > 1 ? 'title' : 'heading'} align="center">
        {title}
      </Text>
      {!!message && (
        <Text color="mutedText" align="center">
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  tiles: { flexDirection: 'row', justifyContent: 'center', marginBottom: SPACING.xl },
  tile: {
    width: 72,
    height: 72,
    marginHorizontal: -3,
    borderRadius: RADIUS.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actions: { width: '100%', maxWidth: 320, marginTop: SPACING.lg, gap: 10 },
});
