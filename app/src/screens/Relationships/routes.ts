import type {FeatureRoutes} from '@/navigation/types';

export const relationshipsRoutes: FeatureRoutes = {
  Relationships: {
    path: 'cadastros',
    during: ['bound'],
    load: () => require('./RelationshipList').RelationshipsScreen,
  },
  Relationship: {
    path: 'cadastro/:relationshipId',
    during: ['bound'],
    load: () => require('./RelationshipScreen').RelationshipScreen,
  },
};
