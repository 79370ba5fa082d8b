export const guidanceCategories = {
  coin: {
    title: 'Caring for coins',
    teaser: 'Hold by the rim',
    summary:
      'Hold it by the rim and let it air-dry. Don’t rub the soil off: grit scratches soft metal.',
    advice: {
      field: [
        'Pick it up by the rim and keep your fingers off the faces.',
        'Leave the soil on, even if it hides the date.',
        'Give each coin its own bag, marked with its find number.',
      ],
      home: [
        'Let it dry in the open air, unwashed.',
        'Store it in an airtight box with silica gel, below 30% humidity.',
        'Have it identified, and take advice, before any cleaning.',
      ],
      never: [
        'Don’t polish a coin. It takes away the surface and the value.',
        'Don’t use a tumbler or a wire brush.',
        'Don’t soak it in olive oil or acid.',
      ],
    },
  },
  relic: {
    title: 'Caring for relics',
    teaser: 'Keep the crust',
    summary:
      'Leave the crust on and let it air-dry. Corrosion can hold the original surface, and traces of wood, leather or cloth.',
    advice: {
      field: [
        'Lift it with its soil and corrosion still attached.',
        'Keep every fragment, however scrappy it looks.',
        'Bag it apart from your other finds, with its find number.',
      ],
      home: [
        'Dry it slowly in the open air, unwashed.',
        'Look closely for wood, leather or cloth caught in the corrosion.',
        'Support it with acid-free tissue, in an airtight box with silica gel.',
      ],
      never: [
        'Don’t chip or wire-brush the corrosion away.',
        'Don’t dry it on a radiator.',
        'Don’t wax or varnish something you may have to report.',
      ],
    },
  },
  jewelry: {
    title: 'Caring for jewelry',
    teaser: 'Mind the inlays',
    summary:
      'Bag it on its own, soil and all. Inlays and plating are fragile, and one wipe can scratch gold.',
    advice: {
      field: [
        'Resist wiping it to see the shine.',
        'Handle it as little as you can, away from any inlay or plating.',
        'Bag it alone, where nothing can knock against it.',
      ],
      home: [
        'Let it air-dry, then cushion it with acid-free tissue.',
        'Check your local rules: old gold and silver may have to be reported.',
        'Ask a conservator before you clean it.',
      ],
      never: [
        'Don’t rub, polish or tumble it.',
        'Don’t dip it in acid.',
        'Don’t pack it in cotton wool, or keep silver on felt.',
      ],
    },
  },
  button: {
    title: 'Caring for buttons',
    teaser: 'See how it’s made',
    summary:
      'Let it air-dry, then see how it’s made. The right care depends on its construction, and plating is fragile.',
    advice: {
      field: [
        'Leave the soil on both sides. There may be plating under it.',
        'Bag it by itself, marked with its find number.',
      ],
      home: [
        'Let it dry in the open air, unwashed.',
        'See whether it’s one piece or several. A magnet will usually reveal an iron part.',
        'Keep it airtight with silica gel until you’ve had advice on cleaning.',
      ],
      never: [
        'Don’t give every button the same treatment.',
        'Don’t use a wire brush or a tumbler.',
        'Don’t soak it in olive oil.',
      ],
    },
  },
  token: {
    title: 'Caring for tokens',
    teaser: 'Keep the patina',
    summary:
      'Work out the metal first, and keep the patina. If it could be lead, wear gloves and wash your hands.',
    advice: {
      field: [
        'Treat it like a coin: hold the rim and leave the soil on.',
        'Keep your gloves on in case it’s lead.',
        'Bag it separately, marked with its find number.',
      ],
      home: [
        'Let it air-dry, then identify the metal before you do anything else.',
        'Store it in a perforated bag, inside an airtight box with silica gel.',
      ],
      never: [
        'Don’t strip the patina to read the lettering.',
        'Don’t use acids, oil or a tumbler.',
        'Don’t keep a lead token in an oak tray or cabinet.',
      ],
    },
  },
  trash: {
    title: 'Dealing with trash',
    teaser: 'Look twice',
    summary:
      'Take it home and look again before you throw it out. Scrap can turn out to be part of an artifact.',
    advice: {
      field: [
        'Look before you lift. If it could be ammunition, leave it and move away.',
        'Carry the rest off the field, and log it toward your cleanup total.',
      ],
      home: [
        'Go through it in good light, with gloves on.',
        'Keep any piece that looks shaped or decorated, and have it identified.',
        'Wash your hands afterward. Lead scrap is poisonous.',
      ],
      never: [
        'Don’t take suspected ordnance home.',
        'Don’t throw out a fragment just because you can’t name it.',
      ],
    },
  },
  other: {
    title: 'Caring for other finds',
    teaser: 'Identify it first',
    summary:
      'Find out what it is before you treat it. Until then, leave it unwashed in a bag of its own.',
    advice: {
      field: [
        'If it could be ordnance, don’t touch it.',
        'Otherwise photograph it as found and bag it with its soil.',
      ],
      home: [
        'Try a magnet. It will usually tell you if there’s iron.',
        'Let metal air-dry, then keep it airtight with silica gel.',
        'Ask a museum or finds officer what it is and how to keep it.',
      ],
      never: [
        'Don’t clean something to find out what it is.',
        'Don’t dry it on a radiator.',
        'Don’t coat it in oil, wax or varnish.',
      ],
    },
  },
} as const;
