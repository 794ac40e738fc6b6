import type { FC } from 'react';

export const SyncNotices: FC = () => null;
