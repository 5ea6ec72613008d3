const buildLine = (description, quantity, unitPriceCents) => ({
  description,
  quantity,
  unitPriceCents,
});

const buildLabor = hours => ({
  ...buildLine('Labor', hours, 9500),
  taxable: false,
});

export const BUSINESS_DETAILS = {
  address: '1200 Foundry Street, Springfield, IL 62702',
  phone: '(217) 555-0100',
  email: 'office@northsideheating.example',
  licenceNumber: 'HVAC-058-20417',
  defaultTaxRate: 8.25,
  cardAcceptanceEnabled: true,
  paymentAccountId: 'northside-heating',
  paymentTermsDays: 14,
  paymentInstructions:
    'Pay by check to Northside Heating, or call the office to pay by card.',
  serviceTypes: ['Repair', 'Maintenance', 'Installation', 'Inspection'],
};

export const PRICE_BOOK = [
  ['Labor', 9500, false],
  ['Flame sensor', 4200, true],
  ['Furnace tune-up', 14900, true],
  ['Filter, 16 × 25', 2400, true],
  ['Smart thermostat', 22900, true],
  ['After-hours call-out, including the first half hour', 18500, false],
].map(([description, unitPriceCents, taxable]) => ({
  description,
  unitPriceCents,
  taxable,
}));

export const JOB_TEMPLATES = {
  tuneUp: {
    title: 'Furnace tune-up',
    serviceType: 'Maintenance',
    durationMinutes: 60,
    description:
      'Annual service. Check the heat exchanger and replace the filter.',
    note: 'Cleaned the burners and replaced the filter. Carbon monoxide reading was zero.',
    lineItems: [
      buildLine('Furnace tune-up', 1, 14900),
      buildLine('Filter, 16 × 25', 1, 2400),
    ],
  },
  noHeat: {
    title: 'No heat upstairs',
    serviceType: 'Repair',
    durationMinutes: 90,
    description: 'Furnace lights, then shuts off after a few seconds.',
    note: 'Sensor was coated in soot. Replaced it and ran two full cycles.',
    lineItems: [buildLabor(1.5), buildLine('Flame sensor', 1, 4200)],
  },
  thermostat: {
    title: 'Install smart thermostat',
    serviceType: 'Installation',
    durationMinutes: 90,
    description: 'May need a common wire.',
    note: 'Ran a common wire and set up the weekday schedule with the client.',
    lineItems: [buildLabor(1), buildLine('Smart thermostat', 1, 22900)],
  },
  blowerMotor: {
    title: 'Replace blower motor',
    serviceType: 'Repair',
    durationMinutes: 120,
    description: 'Loud squeal at start-up. The part is on the van.',
    note: 'Bearings were worn through. New motor draws 6.8 A.',
    lineItems: [
      buildLabor(2),
      buildLine('Blower motor, 1/2 hp', 1, 38500),
      buildLine('Run capacitor', 1, 2800),
    ],
  },
  ductCleaning: {
    title: 'Duct cleaning',
    serviceType: 'Maintenance',
    durationMinutes: 120,
    description: 'All supply and return vents.',
    note: 'Sealed a loose joint above the laundry room.',
    lineItems: [buildLine('Duct cleaning, per vent', 12, 3500)],
  },
  boilerInspection: {
    title: 'Boiler inspection',
    serviceType: 'Inspection',
    durationMinutes: 60,
    description: 'Certificate needed for the insurer.',
    note: 'Passed. The expansion tank will need replacing within two years.',
    lineItems: [buildLine('Boiler inspection', 1, 17500)],
  },
  waterHeater: {
    title: 'Replace water heater',
    serviceType: 'Installation',
    durationMinutes: 120,
    description: 'Tank is leaking at the base. Take the old one away.',
    note: 'Installed, leak-tested and set to 120 °F.',
    lineItems: [
      buildLabor(2),
      buildLine('Water heater, 50 gal', 1, 98000),
      buildLine('Haul-away', 1, 4500),
    ],
  },
};

/** Today's jobs: [start time, member key, client name, template key]. */
export const TODAY_BOOKINGS = [
  ['08:00', 'technician', 'Priya Natarajan', 'tuneUp'],
  ['09:30', 'technician', 'Dana Reyes', 'noHeat'],
  ['10:45', 'secondTechnician', 'Elena Brandt', 'ductCleaning'],
  ['13:00', 'technician', 'Marcus Oyelaran', 'thermostat'],
  ['14:00', 'thirdTechnician', 'Harbor Apartments', 'boilerInspection'],
  ['15:00', 'technician', 'Lakeside Dental', 'blowerMotor'],
];

/** Open and closed estimates: [client name, template key, status]. */
export const ESTIMATES = [
  ['Émile Sauvé', 'thermostat', 'declined'],
  ['Grace Lindqvist', 'waterHeater', 'approved'],
  ['Greenway Preschool', 'ductCleaning', 'sent'],
  ['Tom Whitaker', 'blowerMotor', 'draft'],
];

export const NAMED_CLIENTS = [
  {
    name: 'Dana Reyes',
    address: '418 Juniper Lane, Springfield',
    accessNotes: 'Side door. The furnace is in the basement.',
    notes: 'Friendly dog. Prefers a text before arrival.',
    tags: ['Service plan'],
  },
  {
    name: 'Priya Natarajan',
    address: '77 Alder Court, Springfield',
    tags: ['Service plan'],
  },
  { name: 'Marcus Oyelaran', address: '2090 Harbor View Drive, Springfield' },
  { name: 'Elena Brandt', address: '301 Foxglove Way, Springfield' },
  {
    name: 'Lakeside Dental',
    address: '15 Marina Plaza, Springfield',
    tags: ['Commercial'],
  },
  {
    name: 'Harbor Apartments',
    address: '900 Wharf Road, Springfield',
    accessNotes: 'Gate code 4410.',
    tags: ['Commercial', 'Landlord'],
  },
  {
    name: 'Greenway Preschool',
    address: '6 School Lane, Springfield',
    tags: ['Commercial'],
    taxExempt: true,
  },
  { name: 'Émile Sauvé', address: '58 Canal Street, Springfield' },
  { name: 'Grace Lindqvist', address: '1440 Orchard Avenue, Springfield' },
  { name: 'Tom Whitaker', address: '23 Quarry Road, Springfield' },
];

export const TOWN_CENTRE = { lat: 39.7817, lng: -89.6501 };
