import type { FC } from 'react';

export const PermissionNotice: FC = () => null;
