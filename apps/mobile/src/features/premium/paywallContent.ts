import BookOpen from 'lucide-react-native/icons/book-open';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Target from 'lucide-react-native/icons/target';
import type { Product } from '@/services/billing';
import type { PremiumFeature } from './openPaywall';

export const headlines: Record<PremiumFeature, string> = {
  attachments: 'Show your doctor what the flare looked like',
  lessons: 'Understand gout, from first flare to remission',
  coach: 'Ask the coach as often as you like',
  remission: 'See your progress, one milestone at a time',
  appointments: 'Walk into every appointment prepared',
  general: 'Get the full picture of your gout',
};

export const benefits = [
  {
    feature: 'attachments',
    icon: Camera,
    title: 'Photos and voice memos',
    detail: 'Follow swelling from day to day',
  },
  {
    feature: 'lessons',
    icon: BookOpen,
    title: 'All 34 lessons',
    detail: 'Based on rheumatology guidelines',
  },
  {
    feature: 'coach',
    icon: MessageCircle,
    title: 'Unlimited coach questions',
    detail: 'Plain answers at any hour',
  },
  {
    feature: 'remission',
    icon: Target,
    title: 'Remission journey',
    detail: 'Three milestones in one view',
  },
  {
    feature: 'appointments',
    icon: FileText,
    title: 'Appointment summaries',
    detail: 'A PDF, ready to email to your doctor',
  },
];

export function formatPrice({ displayPrice, period }: Product): string {
  return `${displayPrice} a ${period}`;
}

export function formatRenewalTerms(product: Product): string {
  const trialText = product.trialDays === null ? '' : `Free for ${product.trialDays} days, then `;
  return `${trialText}${formatPrice(product)}. Renews until you cancel in your store account.`;
}

export function formatPurchaseLabel({ trialDays }: Product): string {
  return trialDays === null ? 'Subscribe' : `Start ${trialDays}-day free trial`;
}
