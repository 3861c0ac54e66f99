import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CategoryScreen } from '@/components/catalog/CategoryScreen';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { isCategoryId } from '@/constants/categories';

export default function CategoryRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return isCategoryId(id) ? <CategoryScreen categoryId={id} /> : <NotFoundScreen />;
}
