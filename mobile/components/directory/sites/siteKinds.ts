import { zodResolver } from '@hookform/resolvers/zod';
import {
  DEFAULT_REQUIRED_DOCUMENTS,
  newStoreBody,
  newUnitBody,
  type Store,
  type Unit,
} from '@rqa/domain/schemas/directory';
import type { Resolver } from 'react-hook-form';

import type { DirectoryLook } from '@/components/directory/DirectoryList';
import type { SiteDirectory } from '@/services/api/directory';

/** A store has required documents, and a unit capabilities. */
export type SiteValues = Pick<Store, 'code' | 'name' | 'city' | 'active'> &
  Partial<Pick<Store, 'requiredDocuments'> & Pick<Unit, 'capabilities'>>;

/** The labels, fields and endpoints that differ between stores and units. */
export interface SiteKind extends DirectoryLook {
  directory: SiteDirectory;
  noun: 'store' | 'unit';
  formRoute: 'StoreForm' | 'UnitForm';
  resolver: Resolver<SiteValues>;
  blank: SiteValues;
  cityHint?: string;
  whenInactive: string;
}

const BLANK = { code: '', name: '', city: '', active: true };

export const STORE_KIND: SiteKind = {
  directory: 'stores',
  noun: 'store',
  title: 'Stores',
  icon: 'storefront-outline',
  hue: 'sky',
  noneYet: 'No stores yet. Add one so that it can submit quotations.',
  addLabel: 'Add store',
  formRoute: 'StoreForm',
  resolver: zodResolver(newStoreBody.required()) as Resolver<SiteValues>,
  blank: { ...BLANK, requiredDocuments: DEFAULT_REQUIRED_DOCUMENTS },
  whenInactive: 'An inactive store cannot submit quotations. Its records stay.',
};

export const UNIT_KIND: SiteKind = {
  directory: 'units',
  noun: 'unit',
  title: 'Units',
  icon: 'construct-outline',
  hue: 'amber',
  noneYet: 'No units yet. Add one so that orders can be assigned.',
  addLabel: 'Add unit',
  formRoute: 'UnitForm',
  resolver: zodResolver(newUnitBody.required()) as Resolver<SiteValues>,
  blank: { ...BLANK, capabilities: [] },
  cityHint: 'Optional',
  whenInactive: 'An inactive unit gets no new orders. It keeps those it has.',
};
