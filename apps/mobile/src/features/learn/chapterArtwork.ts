import Apple from 'lucide-react-native/icons/apple';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Pill from 'lucide-react-native/icons/pill';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ComponentType } from 'react';
import type { IconSource } from '@/ui/Icon';
import { BookScene } from './scenes/BookScene';
import { CrystalsScene } from './scenes/CrystalsScene';
import { DropsScene } from './scenes/DropsScene';
import { FlareScene } from './scenes/FlareScene';
import { HeartScene } from './scenes/HeartScene';
import { MealScene } from './scenes/MealScene';
import { PillboxScene } from './scenes/PillboxScene';
import { SummitScene } from './scenes/SummitScene';
import { TabletsScene } from './scenes/TabletsScene';
import { VisitScene } from './scenes/VisitScene';

interface ChapterArtwork {
  icon: IconSource;
  Scene: ComponentType;
}

const artworkByChapterId: Record<string, ChapterArtwork> = {
  'understanding-gout': { icon: Footprints, Scene: CrystalsScene },
  'getting-through-a-flare': { icon: Flame, Scene: FlareScene },
  'medicines-for-flares': { icon: Pill, Scene: TabletsScene },
  'lowering-uric-acid': { icon: TrendingDown, Scene: DropsScene },
  'your-long-term-medicines': { icon: CalendarCheck, Scene: PillboxScene },
  'food-and-drink': { icon: Apple, Scene: MealScene },
  'your-whole-health': { icon: HeartPulse, Scene: HeartScene },
  'working-with-your-doctor': { icon: Stethoscope, Scene: VisitScene },
  'toward-remission': { icon: Flag, Scene: SummitScene },
};

/** A chapter that an editor adds gets the book. */
export function getChapterArtwork(chapterId: string): ChapterArtwork {
  return artworkByChapterId[chapterId] ?? { icon: BookOpen, Scene: BookScene };
}
