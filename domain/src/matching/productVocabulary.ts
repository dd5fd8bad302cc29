// Words are singular, and separated by white space. A word in none of these lists is a trade word.

/** Words that say what kind of product a name denotes, by category. */
export const CATEGORY_WORDS = {
  cleaner: `cleaner cleaning cleanser cleansing clnr detergent degreaser descaler delimer soap wash handwash
    shampoo Reiniger Reinigungsmittel Entfetter Spülmittel Waschmittel Seife nettoyant nettoyeur
    nettoyage dégraissant détartrant savon limpiador desengrasante detergente jabón`,
  disinfectant: `disinfectant sanitizer antiseptic germicidal biocide
    antimicrobial antibacterial virucide Desinfektionsmittel désinfectant desinfectante`,
  lubricant: `lubricant lubricating lubrication lube oil grease fluid coolant antifreeze Öl Fett
    Schmierstoff Schmiermittel Schmierfett Schmieröl
    Kühlschmierstoff huile graisse fluide lubrifiant aceite grasa lubricante`,
  adhesive: `adhesive glue cement sealant sealing caulk caulking threadlocker Klebstoff Kleber
    Dichtstoff colle adhésif mastic adhesivo pegamento sellador`,
  coating: `paint coating enamel lacquer varnish finish sealer topcoat Farbe Lack Beschichtung
    Versiegelung peinture vernis pintura barniz esmalte`,
  filler: 'filler putty spackling mortar grout Spachtel Mörtel enduit mortier masilla mortero',
  pesticide: `pesticide herbicide insecticide fungicide algaecide algicide rodenticide termiticide
    miticide fumigant killer insecticida herbicida fungicida`,
  fertilizer: 'fertilizer Dünger engrais fertilizante',
  freshener: 'freshener deodorizer deodorant Lufterfrischer désodorisant ambientador',
  flavor: 'flavor arôme Aroma',
  polish: 'polish polishing wax Politur Poliermittel Wachs cire cera',
  ink: 'ink toner cartridge Tinte encre tinta',
  absorbent: 'absorbent sorbent desiccant absorbant absorbente',
  deicer: 'deicer melter',
  preparation: 'reagent standard buffer indicator stain medium kit réactif Reagenz reactivo',
  refrigerant: 'refrigerant',
  photoresist: 'photoresist resist',
  flux: 'flux',
  solder: 'solder',
  defoamer: 'defoamer antifoam',
  release: 'release Trennmittel',
  treatment: 'treatment compound agent conditioner',
};

/** Each entry lists the words for one type within a category. An oil is a lubricant, but no grease. */
export const SUBCATEGORY_WORDS = [
  'oil Öl Schmieröl huile aceite',
  'grease Fett Schmierfett graisse grasa',
  'antifreeze',
  'herbicide herbicida',
  'insecticide termiticide insecticida',
  'fungicide fungicida',
  'algaecide algicide',
  'rodenticide',
  'enamel esmalte',
  'lacquer',
  'varnish vernis barniz',
  'sealer Versiegelung',
  'glue Klebstoff Kleber colle pegamento',
  'sealant caulk caulking Dichtstoff sellador',
  'threadlocker',
  'soap handwash Seife savon jabón',
  'shampoo',
  'degreaser Entfetter dégraissant desengrasante',
  'descaler delimer détartrant',
  'mortar Mörtel mortier mortero',
  'grout',
  'ink Tinte encre tinta',
  'toner',
  'conditioner',
];

/** Words for what a product is applied to. A product line may have one product for each. */
export const APPLICATION_WORDS = `air all multi general purpose multipurpose universal aircraft ant
  appliance asphalt auto automatic automotive aviation bar bath bathroom battery bearing belt bike
  boat body boiler bowl brake brick bug cable car carb carburetor carpet ceiling chain coffee coil
  compressor concrete contact cooktop cutting deck dental diesel dish dishwasher dishwashing drain
  driveway drywall electrical electronic engine exhaust exterior fabric fiberglass fireplace flea
  floor fly food fryer fuel furniture garden gasket gasoline gear glass graffiti granite grass grill
  grinding gum gun hair hand heating hornet household hvac hydraulic ice indoor injector inkjet insect
  interior kitchen laminate laundry lawn leather lens machine manual marble marine masonry metal
  metalworking mildew mirror mold mosquito motor motorcycle nail outboard outdoor oven penetrating
  pet pipe plastic pool pump radiator refrigeration restroom roach roof rubber rug screen shower skin
  slideway spa spindle spot stainless steel steering stone surface tapping termite textile thread
  tick tile tire toilet tool tractor trailer transmission trim truck tub turbine upholstery urinal
  vacuum vehicle wall washroom wasp weed weld welding wheel window windshield wood hydraulique
  Kunststoff Metall Holz Glas Leder meuble vitre vaisselle`;

/** Words for a product's material, shape or effect, which a shorter name for it often omits. */
export const DESCRIPTION_WORDS = `abrasive action aid alkaline alloy anti antistatic applicator
  assembly barrier binder bio biodegradable blend bonding casting chemical chlorinator clay color
  commercial compression control corrosion curable cure cyanoacrylate detailer digester dispersant
  dressing drying duster duty elastomer electrode electrolyte eliminator emulsifier emulsion
  enzymatic enzyme extinguisher extinguishing fiber film fire heat industrial instant institutional
  insulating insulation leak lotion maintenance marker marking material melt mineral mix mixture
  moistener odor paper penetrant performance permanent petroleum polyethylene polymer polypropylene
  pouch preservative pressure preventive printing professional protectant protection protective
  protector quaternary repair repellent restorer rod rust screening seal seize sheet sink soluble
  spill spotter static sunblock sunscreen surfactant system tape temperature thermal toothpaste
  towel transfer waterproof wire`;

/** Words for a base or an additive. A product line may have a formula with it and one without. */
export const INGREDIENT_WORDS = `abs acrylic alkyd based bleach ceramic dye epoxy graphite latex
  polyester polyurethane ptfe pvc rosin shellac silicone urethane vinyl water waterborne Silikon`;

/** Words that tell no product from another. */
export const NEUTRAL_WORDS = 'brand genuine original product type series';

/** Words that imply a sibling with another formula: "Velox Original", "Velox with bleach". */
export const FORMULA_MARKERS = 'original with mit avec con';

/** Words for a pack. They are ignored only at the end of a name, unlike in "Cylinder oil". */
export const PACKAGING_WORDS = `bag bottle box bucket can canister carton case cylinder drum gallon
  jar jug packet pail pint quart syringe tote Dose Eimer Flasche Kanister Kartusche bidon flacon
  seringue botella garrafa`;

/** Words for a companion that is sold under a product's name, such as its thinner. */
export const COMPANION_WORDS = `accelerator activator additive base catalyst component curing
  developer diluent hardener neutralizer part primer reducer remover resin rinse solidifier solvent
  stripper thinner brightener inhibitor pigment softener stabilizer test thickener Aktivator
  Entferner Entwickler Grundierung Harz Härter Komponente Verdünner Verdünnung apprêt décapant
  diluant durcisseur résine catalizador diluyente endurecedor imprimación resina`;

/** Words for one of the forms, formulas, colors or scents in which a product is sold. */
export const VARIANT_WORDS = `aerosol spray bulk liquid gel paste powder dust foam foaming cream
  wipe towelette bait tablet pellet bead pad flake granule granular crystal stick solid gas solution
  suspension dispersion dry wet concentrate concentrated diluted dilution rtu fuming glacial
  denatured reduced anhydrous compressed refrigerated non nonflammable resistant retardant not free low high
  heavy light extra ultra super plus max pro lite new advanced premium special extreme semi dark
  mini synthetic fast slow voc unscented ii iii iv black white gray red green blue yellow orange
  brown cyan magenta silver gold clear pink purple beige apple berry cherry cinnamon citrus coconut
  floral grapefruit lavender lemon lime linen mango mint pine strawberry vanilla flüssig Pulver
  Schaum Lösung Konzentrat schwarz weiss liquide poudre mousse concentré sans noir blanc líquido
  polvo espuma solución concentrado sin negro blanco`;

/** Words that end the head of a phrase, as in "hardener for resins". */
export const PREPOSITIONS = 'as by for from in of on to with für mit avec de du en pour con para';
