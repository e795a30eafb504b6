export default {
  cards: 'Produits près de vous',
  previous: 'Produit précédent',
  next: 'Produit suivant',
  refresh: 'Actualiser le Flow',
  viewBusiness: 'Voir la fiche',
  chat: 'Discuter avec {{seller}}',
  save: 'Enregistrer {{title}}',
  unsave: 'Retirer {{title}} des produits enregistrés',
  unavailable: 'Indisponible',
  postRequest: 'Publier une demande',
  startAgain: 'Recommencer',
  empty: {
    title: 'Rien à proximité pour l’instant',
    text: 'Dites ce qu’il vous faut, et les vendeurs proches pourront faire une offre.',
  },
  end: {
    title: 'Vous avez tout vu à proximité',
    text: 'Il vous faut autre chose ? Les vendeurs proches peuvent faire une offre.',
  },
  noneSaved: {
    title: 'Aucun produit enregistré',
    text: 'Touchez le cœur d’un produit pour le garder ici.',
    browse: 'Parcourir le Flow',
  },
};
