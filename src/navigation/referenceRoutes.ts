import { referenceTabs } from './referenceTabs';

export const referenceRoutes = { Reference: referenceTabs };
