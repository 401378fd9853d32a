import PencilLine from 'lucide-react-native/icons/pencil-line';
import Pill from 'lucide-react-native/icons/pill';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { shortTextSchema } from '@/domain/fieldSchemas';
import { type Drug, excludeDrugs, getDrugKey, listDistinctDrugs } from '@/domain/medications';
import { capitalizeText } from '@/domain/text';
import { useAppSelector } from '@/store/hooks';
import { selectMedications } from '@/store/visitSelectors';
import { SectionLabel } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { usePalette } from '@/ui/theme';
import { type DrugSearch, useDrugSearch } from './useDrugSearch';

interface Props {
  /** Already chosen, so not offered from the user's own medicines. */
  chosenDrugs?: readonly Drug[];
  onPick: (drug: Drug) => void;
  onClose: () => void;
}

function getSearchMessage({ status, drugs }: DrugSearch): string | null {
  if (status === 'offline')
    return 'Search needs a connection. You can still type the name and use it.';
  if (status === 'failed') return 'Search isn’t answering. You can still use the name you typed.';
  if (status === 'loaded' && drugs.length === 0)
    return 'That name isn’t in our list. You can still use it.';
  return null;
}

/** Searches drug names as the user types. The typed text is always on offer, above the results. */
export function MedicationPicker({ chosenDrugs = [], onPick, onClose }: Props) {
  const palette = usePalette();
  const { height: windowHeight } = useWindowDimensions();
  const medications = useAppSelector(selectMedications);
  const [text, setText] = useState('');
  const { data: name = '', error } = shortTextSchema.safeParse(text.replace(/\s+/g, ' '));
  const search = useDrugSearch(name);
  const message = getSearchMessage(search);
  const drugs =
    name === '' ? excludeDrugs(listDistinctDrugs(medications), chosenDrugs) : search.drugs;

  function pickDrug(drug: Drug): void {
    onClose();
    onPick(drug);
  }

  function pickTypedName(): void {
    const exactMatch = search.drugs.find((drug) => getDrugKey(drug) === getDrugKey({ name }));
    pickDrug(exactMatch ?? { name, rxcui: null });
  }

  return (
    <Sheet title="Find a medicine" onClose={onClose}>
      {/* At full height, the field stays in place while results come and go. */}
      <View className="gap-gap" style={{ minHeight: windowHeight }}>
        <TextField
          label="Medicine name"
          placeholder="Brand or ingredient"
          error={error?.issues[0]?.message}
          value={text}
          onChangeText={setText}
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
          returnKeyType="search"
          accessory={
            <View className="w-touch items-center">
              {search.status === 'loading' ? (
                <ActivityIndicator accessibilityLabel="Searching" color={palette.primary} />
              ) : (
                <Icon source={Search} color="secondary" />
              )}
            </View>
          }
        />
        <View>
          {name !== '' && (
            <ListRow icon={PencilLine} title={`Use “${name}”`} onPress={pickTypedName} />
          )}
          {name === '' && drugs.length > 0 && <SectionLabel>From your medicines</SectionLabel>}
          {drugs.map((drug) => (
            <ListRow
              key={drug.name}
              icon={Pill}
              title={capitalizeText(drug.name)}
              onPress={() => pickDrug(drug)}
            />
          ))}
        </View>
        {message !== null && <Notice tone="info" message={message} />}
        <Text variant="caption" color="secondary">
          Names from RxNorm (U.S. National Library of Medicine)
        </Text>
      </View>
    </Sheet>
  );
}
