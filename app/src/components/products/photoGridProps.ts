import type { ReactNode } from 'react';
import type { ProductImage } from '@support/domain';

export interface PhotoGridProps {
  images: ProductImage[];
  renderImage(image: ProductImage, index: number): ReactNode;
  /** Without it, the photos cannot be dragged. */
  onArrange?(images: ProductImage[]): void;
}
