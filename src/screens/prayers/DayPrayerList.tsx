import type { FC } from 'react';
import type { NamedDay } from '../../types/calendar';

export const DayPrayerList: FC<{ day: NamedDay }> = () => null;
