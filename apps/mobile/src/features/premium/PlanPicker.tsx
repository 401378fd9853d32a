import { View } from 'react-native';
import type { Product } from '@/services/billing';
import { RadioCard } from '@/ui/RadioCard';
import { Text } from '@/ui/Text';
import { formatPrice } from './paywallContent';

const planNames = { month: 'Monthly', year: 'Yearly' };

interface Props {
  products: Product[];
  selectedId: string;
  onChange: (productId: string) => void;
}

export function PlanPicker({ products, selectedId, onChange }: Props) {
  return (
    <View role="radiogroup" aria-label="Plan" className="gap-2">
      {products.map((product) => (
        <RadioCard
          key={product.id}
          isSelected={product.id === selectedId}
          onPress={() => onChange(product.id)}
        >
          <View className="flex-row flex-wrap justify-between gap-x-gap">
            <Text variant="rowStrong">{planNames[product.period]}</Text>
            <Text variant="rowStrong">{formatPrice(product)}</Text>
          </View>
        </RadioCard>
      ))}
    </View>
  );
}
