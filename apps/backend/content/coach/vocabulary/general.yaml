- id: the
  role: ignored
  synonyms: [a, an, i, my, is, can, do, does, to, of, for, with, it]
