import type { Href } from 'expo-router';

export function getLessonHref(lessonId: string): Href {
  return { pathname: '/lesson/[id]', params: { id: lessonId } };
}
