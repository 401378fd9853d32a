import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { LegalPage, type LegalSection } from './LegalPage';

const sections: LegalSection[] = [
  {
    heading: 'What we store',
    paragraphs: [
      'Your email address, your settings, your name if you give it, and when each of your signed-in phones was last used.',
      'What you enter: flares, readings, medicines, appointments, tophi entries, photos, voice memos, finished lessons, and your coach questions with their answers.',
      'If you subscribe: the store’s reference for your subscription, its plan and its dates. We never see your payment details.',
      'If the daily message is on: your phone’s notification address, its time zone, and whether it is an iPhone or an Android phone.',
    ],
  },
  {
    heading: 'What we use it for',
    paragraphs: [
      'Only to run Evenstep for you: to sign you in, keep your phones in step, answer your questions and unlock Premium.',
      'Coach questions and medicine searches are answered by our own server, and go to no other company. Searches aren’t stored.',
      'Your internet address is used to limit repeated sign-in attempts.',
    ],
  },
  {
    heading: 'Who else is involved',
    paragraphs: [
      'An email service delivers your sign-in code, so it handles your email address. Apple or Google handles your subscription, and may deliver the daily message, which names no condition, medicine or figure.',
      'Your records go to your doctor, or anyone else, only when you send a summary or an export yourself.',
    ],
  },
  {
    heading: 'How it is protected',
    paragraphs: [
      'Your records are encrypted on your phone, and on their way to our server. Photos and voice memos are kept in the app’s private storage, which is left out of your phone’s backups. Location details are removed from photos.',
      'Evenstep is not end-to-end encrypted, so the people who run our server are technically able to read what it holds. Anyone who can read your email can sign in as you, and anyone who can unlock your phone can open the app.',
    ],
  },
  {
    heading: 'How long we keep it',
    paragraphs: [
      'Until you delete it. Nothing is removed when Premium ends.',
      'Deleting your account removes your records from our server at once. Photo and voice memo files, and backups, are erased within 30 days. We keep only a random account number, so that your other signed-in phones learn of the deletion and clear themselves. A phone that was signed out from elsewhere keeps its encrypted copy until you sign in on it or remove the app.',
    ],
  },
  {
    heading: 'Your choices',
    paragraphs: [
      'In Settings you can export your records, sign out other phones, switch off the daily message or delete your account. All of these are free.',
      'Evenstep uses the camera, your photos, the microphone and notifications only if you allow it. You can change that in your phone’s settings.',
    ],
  },
];

export function PrivacyScreen() {
  return (
    <LegalPage
      title="Privacy policy"
      icon={ShieldCheck}
      headline="Your records are yours"
      summary="We never sell your data or use it for advertising. Evenstep has no ads, no analytics and no trackers."
      sections={sections}
    />
  );
}
