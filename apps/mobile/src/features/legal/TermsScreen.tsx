import ScrollText from 'lucide-react-native/icons/scroll-text';
import { FREE_QUESTION_COUNT } from '@/domain/coach';
import { LegalPage, type LegalSection } from './LegalPage';

const sections: LegalSection[] = [
  {
    heading: 'What Evenstep is for',
    paragraphs: [
      'Evenstep helps you keep track of your gout and learn about it. It is not a medical device, gives no diagnosis or treatment, and doesn’t replace your doctor. Don’t rely on it in an emergency.',
    ],
  },
  {
    heading: 'Your account',
    paragraphs: [
      'You sign in with a code sent to your email, so use an address that only you can read. Without access to that address, you can’t sign in.',
      'Use Evenstep for your own records. Don’t try to reach anyone else’s, or to disrupt the service.',
    ],
  },
  {
    heading: 'Free and Premium',
    paragraphs: [
      `Logging flares and readings, graphs, the care plan, the introductory and safety lessons, your first ${FREE_QUESTION_COUNT} coach answers and export are free.`,
      'Premium adds every lesson, unlimited coach questions, photos and voice memos, the remission journey and appointment summaries. An account can hold up to 5 GB of photos and voice memos.',
    ],
  },
  {
    heading: 'Paying and canceling',
    paragraphs: [
      'Premium is a subscription billed by the App Store or Google Play, at the price shown before you confirm. The 7-day free trial is available once per store account, and turns into a paid subscription unless you cancel.',
      'A subscription renews automatically. To avoid the next charge, cancel in your store account at least 24 hours before the trial or period ends. The store’s own rules apply to refunds.',
      'Deleting your account or removing the app doesn’t cancel a subscription. When Premium ends, nothing you saved is deleted.',
    ],
  },
  {
    heading: 'Your records',
    paragraphs: [
      'What you enter stays yours. We store it only to provide Evenstep to you, as the privacy policy describes. You can export your records or delete your account in Settings at any time.',
    ],
  },
  {
    heading: 'What we can’t promise',
    paragraphs: [
      'The service may sometimes be unavailable, and its information may contain mistakes. A change that hasn’t synced yet exists only on your phone, and is lost if you lose the phone or remove the app.',
    ],
  },
];

export function TermsScreen() {
  return (
    <LegalPage
      title="Terms of use"
      icon={ScrollText}
      headline="The short version"
      summary="Evenstep informs, and your doctor advises. Your records stay yours, Premium renews until you cancel it, and you can leave at any time."
      sections={sections}
    />
  );
}
