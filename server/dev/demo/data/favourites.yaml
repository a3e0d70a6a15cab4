lena: [Aire des Tilleuls, Alpage du Grand Crêt, Les Roselières, Tour des Châtaigniers, Pré du Moulin, Parking du Vieux Viaduc]
jonas: [Plateau des Neiges, Sentier des Falaises]
marta: [Verger de Provins]
