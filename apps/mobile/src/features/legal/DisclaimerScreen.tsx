import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { Notice } from '@/ui/Notice';
import { LegalPage, type LegalSection } from './LegalPage';

const sections: LegalSection[] = [
  {
    heading: 'Where the information comes from',
    paragraphs: [
      'The lessons, coach answers and care plan were written by an AI model from published guidelines, studies and medicine labels. No clinician has reviewed them.',
      'They may contain mistakes or be out of date, and they know nothing of your other conditions or medicines. Each lesson and the care plan list their sources, so you and your doctor can check them.',
    ],
  },
  {
    heading: 'Decisions belong with your doctor',
    paragraphs: [
      'Talk to your doctor or pharmacist before you start, stop or change a medicine. Evenstep never gives a dose, and never chooses your uric acid goal.',
    ],
  },
  {
    heading: 'The coach is not a person',
    paragraphs: [
      'It compares your words with a library of prepared answers, and can pick the wrong one. It may not notice that something is urgent, and nobody is watching your questions or records.',
    ],
  },
  {
    heading: 'Your numbers are not a diagnosis',
    paragraphs: [
      'Graphs, streaks and summaries show only what you entered. They can’t tell you that you are in remission, or that a trigger caused a flare.',
    ],
  },
];

export function DisclaimerScreen() {
  return (
    <LegalPage
      title="Medical disclaimer"
      icon={Stethoscope}
      headline="Not a medical device"
      summary="Evenstep is for information and self-management only. It gives no diagnosis or treatment. Always talk to your doctor about your care."
      sections={sections}
    >
      <Notice
        tone="danger"
        title="In an emergency, call your local emergency number."
        message="Never put off getting care because of something you read here."
      />
    </LegalPage>
  );
}
