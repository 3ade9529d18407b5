/** Names of whole families. They are too vague to earn a mark, unless the key uses them too. */
// prettier-ignore
export const GENERIC_DESCRIPTORS: readonly string[] = [
  'floral', 'green fruit', 'citrus', 'stone fruit', 'tropical fruit', 'red fruit', 'black fruit',
  'cooked fruit', 'dried fruit', 'herbaceous', 'herbal', 'spice', 'mineral', 'oak',
];

/**
 * Descriptors close enough for an examiner to accept one for another. A group is narrower than a
 * family: honey and leather both come with age, and nobody would take one for the other.
 */
// prettier-ignore
export const KIN_GROUPS: readonly (readonly string[])[] = [
  ['blossom', 'acacia', 'elderflower', 'honeysuckle', 'jasmine', 'orange blossom', 'chamomile',
    'lily', 'linden', 'gardenia'],
  ['rose', 'geranium', 'peony', 'hibiscus', 'turkish delight'],
  ['violet', 'lavender', 'lilac', 'iris', 'peony'],

  ['apple', 'green apple', 'red apple', 'yellow apple', 'crab apple', 'pear', 'quince'],
  ['gooseberry', 'greengage', 'kiwi'],
  ['lemon', 'lemon peel', 'lemon curd', 'preserved lemon', 'lime', 'lime peel', 'grapefruit', 'yuzu'],
  ['orange', 'orange peel', 'blood orange', 'tangerine', 'bergamot', 'kumquat'],
  ['peach', 'white peach', 'apricot', 'nectarine', 'yellow plum'],
  ['pineapple', 'mango', 'passion fruit', 'guava', 'papaya', 'star fruit'],
  ['melon', 'papaya', 'persimmon'],
  ['strawberry', 'raspberry', 'loganberry', 'redcurrant', 'cranberry'],
  ['redcurrant', 'cranberry', 'pomegranate', 'sour cherry', 'rhubarb', 'rosehip'],
  ['cherry', 'red cherry', 'sour cherry', 'red plum'],
  ['cherry', 'black cherry', 'kirsch'],
  ['plum', 'red plum'],
  ['plum', 'black plum', 'damson', 'sloe', 'black cherry'],
  ['blackberry', 'blackcurrant', 'blueberry', 'bramble', 'mulberry', 'elderberry', 'boysenberry',
    'black raspberry'],

  ['jam', 'cooked plum'],
  ['baked apple', 'poached pear', 'bruised apple', 'dried apple'],
  ['raisin', 'sultana', 'prune', 'fig', 'date', 'fruitcake'],
  ['dried cherry', 'dried cranberry', 'dried blackberry', 'prune'],
  ['dried apricot', 'dried peach', 'dried apple', 'sultana'],
  ['marmalade', 'candied fruit'],

  ['grass', 'nettle', 'tomato leaf', 'blackcurrant leaf', 'boxwood'],
  ['green pepper', 'red pepper', 'jalapeño', 'tomato leaf', 'blackcurrant leaf'],
  ['asparagus', 'pea', 'green bean', 'artichoke', 'celery', 'green pepper'],
  ['dried herbs', 'garrigue', 'thyme', 'rosemary', 'sage', 'oregano', 'bay leaf', 'basil'],
  ['garrigue', 'lavender', 'juniper'],
  ['mint', 'eucalyptus', 'camphor', 'medicinal'],
  ['fennel', 'dill', 'tarragon'],
  ['liquorice', 'anise', 'fennel'],
  ['lemongrass', 'verbena'],
  ['black pepper', 'white pepper'],
  ['ginger', 'gingerbread', 'cardamom'],

  ['wet stones', 'flint', 'chalk', 'slate', 'oyster shell'],
  ['saline', 'oyster shell', 'iodine', 'seaweed'],
  ['olive', 'black olive', 'green olive'],
  ['pear drop', 'bubblegum', 'candy', 'sherbet', 'banana'],

  ['yeast', 'biscuit', 'bread', 'bread dough', 'brioche', 'pastry'],
  ['toast', 'biscuit', 'bread', 'brioche'],
  ['butter', 'cream', 'yoghurt', 'custard', 'popcorn', 'buttermilk', 'cheese'],
  ['vanilla', 'coconut', 'sweet spice'],
  ['sweet spice', 'clove', 'nutmeg', 'cinnamon'],
  ['toast', 'smoke', 'charred wood'],
  ['cedar', 'sandalwood', 'resin', 'incense', 'sawdust'],
  ['chocolate', 'coffee', 'mocha'],

  ['nut', 'almond', 'hazelnut', 'walnut', 'chestnut', 'marzipan', 'praline'],
  ['caramel', 'toffee', 'butterscotch', 'treacle', 'brown sugar', 'maple syrup'],
  ['honey', 'beeswax'],
  ['earth', 'forest floor', 'mushroom', 'truffle', 'wet leaves'],
  ['tobacco', 'cigar box', 'tea'],
  ['leather', 'game', 'farmyard'],
  ['meat', 'bacon', 'game'],
  ['soy sauce', 'balsamic', 'rancio'],
];
