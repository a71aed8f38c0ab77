import type { SourceOfKind } from '../src/domain/source/source-schema';
import type { TitleContent } from '../src/domain/title/title-schema';
import { createId } from '../src/utils/create-id';

export function createTitleContent(fields: Partial<TitleContent> = {}): TitleContent {
  return {
    template: 'lowerThird',
    heading: 'Opening talk',
    subheading: 'Main hall',
    color: '#1677D2',
    ...fields,
  };
}

export function createTitleSource(fields: Partial<TitleContent> = {}): SourceOfKind<'title'> {
  const content = createTitleContent(fields);
  return { id: createId(), kind: 'title', name: content.heading, content };
}

export function createWebSource(): SourceOfKind<'web'> {
  return { id: createId(), kind: 'web', name: 'Slides', url: 'https://slides.example/talk' };
}
