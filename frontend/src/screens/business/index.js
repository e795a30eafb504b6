import { BranchesScreen } from './BranchesScreen';
import { BranchFormScreen } from './BranchFormScreen';
import { BusinessFormScreen } from './BusinessFormScreen';
import { ManageBusinessScreen } from './ManageBusinessScreen';
import { ProductFormScreen } from './ProductFormScreen';
import { ProductsScreen } from './ProductsScreen';

export const screens = {
  Products: { component: ProductsScreen, path: 'selling' },
  BusinessForm: { component: BusinessFormScreen, path: 'selling/details' },
  ManageBusiness: { component: ManageBusinessScreen, path: 'selling/:businessId/manage' },
  Branches: { component: BranchesScreen, path: 'selling/:businessId/branches' },
  BranchForm: { component: BranchFormScreen, path: 'selling/:businessId/branch' },
  ProductForm: { component: ProductFormScreen, path: 'selling/:businessId/product' },
};
