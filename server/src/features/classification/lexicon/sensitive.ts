import type { Cue } from "./cue";

/** Whether being seen there would reveal illness, addiction, grief or hardship. */
export const SENSITIVE: Cue[] = [
  {
    name: "supportGroup",
    sensitive: [8.5, 6, 4, 2, 6],
    phrases: `support group/circle/meeting, peer support, self help group, group therapy, therapy group, aa/na/oa/ca/ga/aca meeting/group, a a meeting, al anon, alanon, alateen, nar anon, naranon,
      alcoholics/narcotics/overeaters/gamblers/cocaine/debtors/codependents/dependents/addicts/marijuana/emotions/families/clutterers anonymous, adult children of, 12/twelve step, big book study,
      smart/celebrate/refuge/dharma/addiction recovery, recovery dharma/meeting/group/circle/support/coach/yoga, in recovery, lifering, sober living, griefshare, grief share, divorcecare, divorce care,
      grief/loss/caregiver/caregivers/cancer/dementia/bereavement/widow/survivor/survivors/stroke/diabetes/parkinsons/alzheimers support/group/circle, bereavement, bereaved, compassionate friends, loss of a loved/spouse/child,
      memory cafe, nami, dbsa, suicide loss, rock steady boxing, take off pounds, weight watchers, selbsthilfegruppe, selbsthilfe, trauercafe, trauergruppe, anonyme alkoholiker, grupo de apoyo, alcoholicos anonimos, groupe de soutien,
      mental wellness/health group, wellness recovery, death cafe, grief/bereavement workshop/walk/yoga, sex/food addicts, recovery international, women for sobriety, moms/parents of addicts, caregiver cafe/coffee/connection/corner, caregivers meeting, sober social/support, peer led support,
      friends of bill, ^ tops $, stroke club, people/anyone/those affected by/with cancer/dementia/alzheimers/addiction/suicide, lost a spouse/loved/child/partner/parent, caring for a/an loved/aging/parent, with memory loss, grieving the`,
  },
  {
    name: "aid",
    sensitive: [8.5, 6, 4, 4, 6],
    phrases: `food pantry/pantries/bank/distribution/assistance/ministry/box/boxes/giveaway/shelf/closet/cupboard/aid, foodbank, mobile/community/free/campus/student pantry, soup kitchen, free/hot/community/congregate meal, free groceries/produce, grocery/produce/meal/diaper distribution/giveaway, meals on wheels, clothing closet/bank/giveaway, clothes closet, diaper bank, rescue mission, homeless/emergency/overnight/day/womens shelter, warming/cooling center/centre/station, rent/rental/utility/housing/energy/emergency assistance, eviction clinic/help/prevention, snap benefits/application/enrollment/outreach, calfresh, wic, medicaid, liheap, food stamps, experiencing homelessness, food insecure, needle/syringe exchange/services, harm reduction, expungement, record sealing, reentry, legal aid, shower program, mobile shower, banco de alimentos, despensa, banque alimentaire, lebensmittelausgabe, free food/lunch/breakfast/supper program, free community lunch/breakfast/dinner/supper, senior/summer meals, senior nutrition, commodity/commodities distribution, mobile market, free market/store, blessing box, housing help/support/navigation/worker, access to housing, homeless outreach/services, benefits enrollment/screening, laundry love, tenant clinic,
      food share/program,
      free lunch/breakfast/supper $, second harvest, feeding america, veterans/veteran service/services officer/office, va benefits, anyone/neighbors/families in need`,
  },
  {
    name: "care",
    sensitive: [7, 5, 2.5, 1, 3],
    phrases: `vaccine/vaccination/immunization/flu/health/dental/medical/free/mobile/vision/foot/hearing clinic, flu shot, immunization, vaccination, blood pressure, mammogram, mammography, hiv/sti/std/covid testing,
      health/cancer/memory/hearing/vision/depression/diabetes/glucose screening, narcan, naloxone, smoking/tobacco cessation, quit smoking, chronic pain/illness/disease/condition, living/coping with cancer/dementia/diabetes/grief/loss/parkinsons/alzheimers/chronic/anxiety/depression,
      cancer patient/survivor, care partner, family caregiver, eating disorder, substance use/abuse, domestic violence, sexual assault, crisis counseling, social worker, case manager/management, public health nurse, funeral, memorial service, celebration of life,
      mobile health/team/clinic/unit/medical, health support/table/van, community paramedic, community resource navigator, peer navigator, dementia/alzheimers friendly, memory care, adaptive recreation, respite, overdose prevention/reversal`,
  },
  {
    name: "affliction",
    sensitive: [4.5, 4, 1.3, 2, 3],
    phrases: `aa, grief, grieving, widow, widower, widowed, hospice, palliative, addiction, alcoholism, sobriety, recovery, overdose, opioid, cancer, oncology, dementia, alzheimers, memory loss, parkinsons, diabetes, arthritis, aphasia, multiple sclerosis, epilepsy, brain injury, low vision, vision/hearing loss, hiv, depression, anxiety, bipolar, ptsd, ocd, adhd, autism, trauma, suicide, mental health/illness, caregiving, postpartum, miscarriage, infertility, divorce, survivor, homeless, homelessness, unhoused, pantry, eviction, foreclosure, bankruptcy, low income, counseling, counselling, developmental/intellectual disabilities, special needs, salvation army, vincent de paul, alzheimer, parkinson, oa, na, aca, acoa, slaa, coda, caregivers, mental wellness, neurodivergent adults, long covid, fibromyalgia, lupus, ostomy, amputee, stroke survivor, incarcerated, incarceration, blind or/and low, visually impaired`,
  },
  {
    name: "helping",
    sensitive: [2, 1.5, 0.7, 1.5, 1.5],
    phrases: `support, coping, caregiver, therapy, therapist, healing, loss, patient, diagnosis, symptoms, confidential, anonymous, sober, assistance, outreach, in need, hospital, clinic, public/behavioral health, human/social services, disabilities, veteran`,
  },
  {
    // Those who raise money for a cause, or hear a talk on it, reveal nothing.
    name: "forACause",
    sensitive: [-5, -2, -2, 0, 0],
    children: [-2.5, -1, -0.7, 0, 0],
    phrases: `benefit concert/show/dinner/for, a benefit, benefiting, benefitting, to benefit, fundraiser, fundraising, gala, proceeds, charity, auction, 5k, 10k, golf tournament/classic/outing, walk/run/ride/race to/for end/defeat/cure/life/hope/the,
      relay for life, awareness walk, food/toy/coat drive, in support of, lecture, symposium, colloquium, documentary, author talk, book launch,
      fund raiser, awareness night/game, raise funds/money, for donation, donated to, making strides, kick off party/celebration, volunteers needed, volunteer shift/opportunity, exhibition, panel discussion`,
  },
  {
    name: "notAnAffliction",
    phrases:
      "great depression, disaster/economic/hurricane/flood/storm/data/muscle/species/wolf/fire/resource recovery, therapy dog/animal, pet therapy, good grief, holocaust survivor, little free pantry, aa baseball",
  },
];
