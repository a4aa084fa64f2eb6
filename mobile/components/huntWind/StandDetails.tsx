import { RADII, SPACING, TOUCH_TARGETS } from '@sidehill/core/theme';
import { formatGameDirection, type StandPlan } from '@sidehill/core/wind';
import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useSave } from '@/components/ui/useSave';
import { useAccount } from '@/lib/services/hooks';
import { MAX_FONT_SCALES } from '@/lib/theme/typography';
import { createStylesHook } from '@/lib/theme/useTheme';
import { GameDirectionPicker } from './GameDirectionPicker';
import { GoodHours } from './GoodHours';

interface StandDetailsProps {
  plan: StandPlan;
  nowMs: number;
  onChangeStand: () => void;
  onSelectHour: (hourStartMs: number) => void;
}

export function StandDetails({
  plan,
  nowMs,
  onChangeStand,
  onSelectHour,
}: StandDetailsProps): ReactNode {
  const { records } = useAccount();
  const saveChange = useSave();
  const [isChangingDirection, setIsChangingDirection] = useState(false);
  const { stand } = plan;
  const direction =
    stand.approachBearingDeg === null ? null : formatGameDirection(stand.approachBearingDeg);

  function saveDirection(approachBearingDeg: number): void {
    const isSaved = saveChange(() =>
      records.updateRecord('marker', stand.id, { approachBearingDeg }),
    );
    if (isSaved) setIsChangingDirection(false);
  }

  return (
    <>
      <Row>
        <SelectButton label="Stand" value={stand.name} onPress={onChangeStand} />
        <SelectButton
          label="Game comes from"
          value={direction ?? 'Choose below'}
          onPress={() => setIsChangingDirection(!isChangingDirection)}
        />
      </Row>
      {direction === null || isChangingDirection ? (
        <GameDirectionPicker selectedLabel={direction} onSelect={saveDirection} />
      ) : (
        <GoodHours plan={plan} nowMs={nowMs} onSelectHour={onSelectHour} />
      )}
    </>
  );
}

interface SelectButtonProps {
  label: string;
  value: string;
  onPress: () => void;
}

function SelectButton({ label, value, onPress }: SelectButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <View style={styles.texts}>
        <Text
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={MAX_FONT_SCALES.control}
        >
          {label}
        </Text>
        <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALES.control}>
          {value}
        </Text>
      </View>
      <Icon name="chevron-down" size={16} color="secondaryText" />
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexGrow: 1,
    minHeight: TOUCH_TARGETS.field,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    borderRadius: RADII.md,
    backgroundColor: colors.subdued,
  },
  pressed: { backgroundColor: colors.pressed },
  texts: { flex: 1 },
}));
