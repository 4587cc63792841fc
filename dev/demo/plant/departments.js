import {
  FIXED_DAYS,
  FOUR_ON_FOUR_OFF,
  FOUR_ON_FOUR_OFF_DAYS,
  THREE_SHIFT_WEEKS,
  TWO_SHIFT_WEEKS,
} from './rotations.js';

// Everyone in a department holds its first skill. Relief workers belong to no team.
export const DEMO_DEPARTMENTS = [
  {
    name: 'Assembly',
    siteName: 'Leeds',
    rotation: THREE_SHIFT_WEEKS,
    jobTitle: 'Assembler',
    skillTags: ['Assembly', 'First aid', 'Soldering', 'Forklift'],
    teams: [
      ['Asha Patel', 'Tom Reid', 'Ana Faria'],
      ['Ben Okafor', 'Mei Lin', 'Jack Doyle'],
      ['Ola Nowak', 'Sam Dunn', 'Yusuf Demir'],
    ],
    reliefNames: ['Dev Nair', 'Lena Vogel', 'Kit Walsh'],
  },
  {
    name: 'Packing',
    siteName: 'Leeds',
    rotation: FOUR_ON_FOUR_OFF,
    jobTitle: 'Packer',
    skillTags: ['Packing', 'Forklift', 'Labelling', 'First aid'],
    teams: [
      ['Grace Mensah', 'Liam Byrne', 'Sofia Rossi', 'Omar Aziz'],
      ['Ewa Kaminska', 'Callum Frost', 'Nadia Hussain', 'Joe Barker'],
      ['Ivan Kovac', 'Zoe Hart', 'Raj Shah', 'Holly Webb'],
      ['Çağrı Yılmaz', 'Ruth Adeyemi', 'Pete Lowe', 'Maria Popescu'],
    ],
    reliefNames: ['Finn Murphy', 'Alexandra Featherstonehaugh-Cholmondeley'],
  },
  {
    name: 'Quality',
    siteName: 'Leeds',
    rotation: FIXED_DAYS,
    jobTitle: 'Quality inspector',
    skillTags: ['Inspection', 'First aid', 'Calibration'],
    requiredSkills: ['Inspection'],
    teams: [['Hannah Price', 'Wei Zhang', 'Tariq Malik', 'Ellie Marsh']],
    reliefNames: ['Rosa Jiménez'],
  },
  {
    name: 'Dispatch',
    siteName: 'Wakefield',
    rotation: TWO_SHIFT_WEEKS,
    jobTitle: 'Warehouse operative',
    skillTags: ['Forklift', 'Banksman', 'First aid', 'Packing'],
    requiredSkills: ['Forklift'],
    teams: [
      [
        'Connor Hayes',
        'Amara Obi',
        'Piotr Zielinski',
        'Beth Sykes',
        'Imran Khan',
        'Lucy Tran',
        'Adam Firth',
        'Chloe Booth',
      ],
      ['Marcus Bell', 'Inga Petraitis', 'Ryan Holt', 'Fatima Noor', 'Gary Stone'],
    ],
    reliefNames: ['Theo Clarke'],
  },
  {
    name: 'Maintenance',
    siteName: 'Wakefield',
    rotation: FOUR_ON_FOUR_OFF_DAYS,
    jobTitle: 'Maintenance engineer',
    skillTags: ['Electrical', 'Welding', 'Hydraulics'],
    requiredSkills: ['Electrical'],
    teams: [
      ['Stuart Ogden', 'Priya Menon'],
      ['Andrei Dumitru', 'Kate Lister'],
    ],
    reliefNames: ['Neil Foster'],
  },
];

export const DEMO_LEADERS = [
  { name: 'Paul Grant', appRole: 'manager', jobTitle: 'Plant manager', departmentIds: [] },
  {
    name: 'Nina Cole',
    appRole: 'supervisor',
    jobTitle: 'Production supervisor',
    departmentIds: ['assembly', 'packing'],
  },
  {
    name: 'Helen Shaw',
    appRole: 'supervisor',
    jobTitle: 'Quality lead',
    departmentIds: ['quality'],
  },
  {
    name: 'Dan Mercer',
    appRole: 'supervisor',
    jobTitle: 'Site supervisor',
    departmentIds: ['dispatch', 'maintenance'],
  },
];
