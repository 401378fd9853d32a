import ChevronDown from 'lucide-react-native/icons/chevron-down';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import {
  commonJointSites,
  formatJoints,
  getJoint,
  type Joint,
  type JointSite,
  jointSites,
  sides,
} from '@/domain/joints';
import { toggleItem } from '@/domain/lists';
import { capitalizeText } from '@/domain/text';
import { BodyFigure } from '@/features/flares/BodyFigure';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Chip, ChipGroup } from '@/ui/Chip';
import { FieldMessage } from '@/ui/FieldMessage';
import { FlexibleColumn } from '@/ui/FlexibleColumn';
import { PickerSheet } from '@/ui/PickerSheet';
import { Text } from '@/ui/Text';
import type { FlareFieldProps } from './types';

const otherJointOptions = jointSites
  .filter((site) => !commonJointSites.includes(site))
  .flatMap((site) => sides.map((side) => getJoint(side, site)))
  .map((joint) => ({ value: joint, label: formatJoints([joint]) }));

function JointSiteRow({
  site,
  joints,
  onToggle,
}: {
  site: JointSite;
  joints: Joint[];
  onToggle: (joint: Joint) => void;
}) {
  return (
    <View className="-my-0.5 flex-row flex-wrap items-center justify-between gap-x-2">
      <Text variant="bodyStrong" className="min-w-16">
        {formatJoints([site])}
      </Text>
      <View className="flex-row gap-1.5">
        {sides.map((side) => {
          const joint = getJoint(side, site);
          return (
            <Chip
              key={side}
              role="checkbox"
              label={capitalizeText(side)}
              accessibilityLabel={formatJoints([joint])}
              isSelected={joints.includes(joint)}
              onPress={() => onToggle(joint)}
            />
          );
        })}
      </View>
    </View>
  );
}

export function JointsField({
  control,
  previousJoints,
}: FlareFieldProps & { previousJoints: Joint[] | undefined }) {
  const { field, fieldState } = useController({ control, name: 'joints' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const joints = field.value;
  const addJoints = (addedJoints: Joint[]) =>
    field.onChange([...new Set([...joints, ...addedJoints])]);
  const listedSites = [
    ...new Set([
      ...commonJointSites,
      ...jointSites.filter((site) => sides.some((side) => joints.includes(getJoint(side, site)))),
    ]),
  ];

  return (
    <Card title="Where does it hurt?">
      {previousJoints && (
        <ChipGroup label="Joints of your last flare">
          <Chip
            icon={RotateCcw}
            label={`Same as last time: ${formatJoints(previousJoints).toLowerCase()}`}
            isSelected={previousJoints.every((joint) => joints.includes(joint))}
            onPress={() => addJoints(previousJoints)}
          />
        </ChipGroup>
      )}
      <FieldMessage error={fieldState.error?.message} />
      <View className="-mb-3 flex-row flex-wrap justify-center gap-x-5">
        <BodyFigure joints={joints} width={100} />
        <FlexibleColumn>
          {listedSites.map((site) => (
            <JointSiteRow
              key={site}
              site={site}
              joints={joints}
              onToggle={(joint) => field.onChange(toggleItem(joints, joint))}
            />
          ))}
          <Button
            className="-ml-4 self-start"
            variant="plain"
            size="small"
            icon={ChevronDown}
            label="More joints"
            onPress={() => setIsPickerOpen(true)}
          />
        </FlexibleColumn>
      </View>
      {isPickerOpen && (
        <PickerSheet
          title="More joints"
          options={otherJointOptions}
          initialValue="left_other_toes"
          confirmLabel="Add joint"
          onConfirm={(joint) => addJoints([joint])}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}
