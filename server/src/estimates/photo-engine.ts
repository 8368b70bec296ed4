export interface PhotoClassification {
  isFood: boolean;
  confidence: 'low' | 'medium' | 'high';
  candidates: { foodSlug: string; sideFoodSlugs: string[]; probability: number }[];
}

export interface PhotoClassifier {
  classifyPhoto(image: Buffer): Promise<PhotoClassification>;
}

export function createPhotoClassifier(): PhotoClassifier {
  return { classifyPhoto: () => Promise.reject(new Error('The photo engine is not available')) };
}
