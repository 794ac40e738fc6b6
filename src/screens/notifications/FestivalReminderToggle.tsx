import type { FC } from 'react';

export const FestivalReminderToggle: FC<{ festivalId: string; title: string }> = () => null;
