import { View } from 'react-native';
import { type CarePlanItem, isTickCurrent, splitAdvice } from '@/domain/carePlan';
import { carePlanItemTicked, carePlanItemUnticked } from '@/store/deviceSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectNowMs } from '@/store/runtimeSlice';
import { RowGroup, SectionLabel } from '@/ui/Card';
import { CheckboxRow } from '@/ui/CheckboxRow';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import type { Tone } from '@/ui/tones';

function Advice({ advice, tone }: { advice: string; tone: Tone }) {
  const { action, explanation } = splitAdvice(advice);
  return (
    <View className="pb-3">
      <Notice tone={tone} title={action} message={explanation} />
    </View>
  );
}

interface Props {
  title: string;
  items: CarePlanItem[];
  adviceTone: Tone;
  /** Steps have a count. Warning signs do not, since they are nothing to complete. */
  showsProgress: boolean;
}

export function CarePlanSection({ title, items, adviceTone, showsProgress }: Props) {
  const dispatch = useAppDispatch();
  const ticks = useAppSelector((state) => state.device.carePlanTicks);
  const nowMs = useAppSelector(selectNowMs);
  const isTicked = (item: CarePlanItem) => isTickCurrent(ticks[item.id], nowMs);

  function changeTick(itemId: string, isChecked: boolean): void {
    dispatch(
      isChecked
        ? carePlanItemTicked({ itemId, tickedAt: new Date().toISOString() })
        : carePlanItemUnticked(itemId),
    );
  }

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-gap pt-1.5">
        <SectionLabel>{title}</SectionLabel>
        {showsProgress && (
          <Text
            variant="caption"
            color="secondary"
          >{`${items.filter(isTicked).length} of ${items.length}`}</Text>
        )}
      </View>
      <RowGroup>
        {items.map((item) => (
          <View key={item.id}>
            <CheckboxRow
              label={item.text}
              detail={item.detail}
              isChecked={isTicked(item)}
              onChange={(isChecked) => changeTick(item.id, isChecked)}
            />
            {isTicked(item) && item.advice ? (
              <Advice advice={item.advice} tone={adviceTone} />
            ) : null}
          </View>
        ))}
      </RowGroup>
    </>
  );
}
