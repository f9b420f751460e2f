/** Vendor queries, shared by the directory and the message composer. */
import { useQuery } from '@tanstack/react-query';

import { getVendor, listVendorCategories, listVendorReviews, listVendors } from './generated/api';
import type { ListVendorsParams } from './generated/api.schemas';
import { usePagedQuery } from './usePagedQuery';

const vendorKeys = {
  list: (filter: ListVendorsParams) => ['vendors', 'list', filter] as const,
  categories: ['vendors', 'categories'] as const,
  detail: (vendorId: string) => ['vendors', 'detail', vendorId] as const,
  reviews: (vendorId: string) => ['vendors', 'reviews', vendorId] as const,
};

export function useVendorsQuery(filter: ListVendorsParams) {
  return usePagedQuery(vendorKeys.list(filter), (cursor) => listVendors({ ...filter, cursor }), {
    meta: { persist: !filter.search },
  });
}

export function useVendorCategoriesQuery() {
  return useQuery({
    queryKey: vendorKeys.categories,
    queryFn: async () => (await listVendorCategories()).items,
  });
}

export function useVendorQuery(vendorId: string) {
  return useQuery({ queryKey: vendorKeys.detail(vendorId), queryFn: () => getVendor(vendorId) });
}

export function useVendorReviewsQuery(vendorId: string) {
  return usePagedQuery(vendorKeys.reviews(vendorId), (cursor) => listVendorReviews(vendorId, { cursor }));
}
