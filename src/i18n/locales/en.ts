import { MAX_NAME_LENGTH, MAX_RECORDS } from "../../model/limits";
import { toCents } from "../../pricing/units";
import {
  formatDate,
  formatHourly,
  formatHours,
  formatMoney,
  formatMonth,
  formatQuantity,
  formatRate,
  formatShare,
} from "../format";
import { counted, LIMIT_TEXT } from "./phrasing";
import type { Texts } from "./pt-BR";

const products = (count: number): string => counted(count, "product", "products");
const limitOf = (count: number, things: string): string =>
  `Not saved: the limit is ${formatQuantity(count)} ${things}. Delete one to make room.`;
const CARD_NOTE = "The fee of one card terminal's entry plan. Yours may differ.";
const MERCADO_LIVRE_NOTE =
  "For parcels of 300 to 500 g. Below R$\u00A011,90, the fixed part is half the price.";
const IFOOD_NOTE = "For orders paid in the app. The monthly charge belongs in your fixed costs.";

export const en: Texts = {
  languageTag: "en",
  appName: "Margem Viva",
  tabs: { products: "Products", services: "Services", settings: "Settings" },
  common: {
    back: "Back",
    cancel: "Cancel",
    clearSearch: "Clear the search",
    copySuffix: "(copy)",
    delete: "Delete",
    dismiss: "Close",
    done: "Done",
    duplicate: "Duplicate",
    name: "Name",
    next: "Next",
    optional: "Optional",
    save: "Save",
    search: "Search",
  },
  counts: {
    productCalcs: products,
    collaborators: (count) => counted(count, "collaborator", "collaborators"),
    projects: (count) => counted(count, "project", "projects"),
    channels: (count) => counted(count, "channel", "channels"),
    materials: (count) => counted(count, "material", "materials"),
  },
  input: {
    required: "Fill in this field",
    notANumber: "This is not a number. Type it like 200 or 1,5",
    negative: "Cannot be negative",
    zero: "Must be more than zero",
    tooManyDecimals: {
      0: "Use a whole number",
      2: "Use at most two decimals",
      3: "Use at most three decimals",
    },
    ambiguous: (whole, decimal) => `This is ambiguous: type ${whole} or ${decimal}`,
    outOfRange: (min, max) => `Must be between ${min} and ${max}`,
  },
  formProblems: {
    nameRequired: "Enter a name",
    tooLong: `Use at most ${MAX_NAME_LENGTH} characters`,
    costRequired: "Enter a cost",
    payRequired: "Enter what an hour of this work is worth",
    priceRequired: "Enter the price",
    lowerTheMargin: "Lower the margin, the fees or the costs to get a price",
    startAtZero: "The first band must start at 0",
    mustRise: "Must be higher than the start of the band before",
  },
  discardEdits: {
    title: "Leave without saving?",
    text: "What you changed on this screen will be lost.",
    confirmLabel: "Discard",
  },
  deletion: { title: (name) => `Delete “${name}”?`, text: "This cannot be undone." },
  reorder: { handle: (name) => `Reorder ${name}`, moveUp: "Move up", moveDown: "Move down" },
  share: {
    share: "Share",
    copy: "Copy",
    copied: "Copied. Paste it wherever you like.",
    copyFailed: "Could not copy. Try Share.",
    shareFailed: "Sharing is not available here. Use Copy.",
    moreLines: (count) => `…and ${counted(count, "more line", "more lines")}`,
  },

  health: { risk: "Risk", attention: "Attention", healthy: "Healthy", optimal: "Optimal" },
  bands: {
    title: "Health bands",
    current: "You are here",
    risk: "below 0%",
    attention: "0% to 9,9%",
    healthy: "10% to 24,9%",
    optimal: "25% and above",
  },
  result: {
    suggestedPrice: "Suggested price",
    realMargin: "Real margin",
    margin: "Margin",
    markup: "Markup",
    revenue: "Revenue",
    taxes: "Taxes",
    estimatedTaxes: "Taxes (est.)",
    netProfit: "Net profit",
    profit: "Profit",
    explain: "Explain",
    noPrice: "No price",
    impossible: "Fees, taxes and margin reach 100% — no price possible",
    tooLarge: `The price would pass the limit of ${LIMIT_TEXT.amount}`,
    checkField: (label) => `Check “${label}” to see the result`,
    checkFields: "Fill in or correct the fields to see the result",
    leaves: (profit) =>
      profit < 0 ? `loss ${formatMoney(-profit)}` : `profit ${formatMoney(profit)}`,
    use: (price) => `Use ${formatMoney(price)}`,
  },
  detail: {
    title: "Where the price goes",
    perHundred: (profit) =>
      profit < 0
        ? `On every R$\u00A0100 you sell, you lose ${formatMoney(-profit)}.`
        : `Of every R$\u00A0100 you sell, ${formatMoney(profit)} stays with you.`,
    covered: "What the price pays",
    uncovered: (loss) => `${formatMoney(loss)} short`,
    marginMeaning: "The share of the price you keep:",
    markupMeaning: "Price over cost, before fees and taxes:",
    noMarkup: "Price over cost. With no cost, there is no markup.",
    marginVersusMarkup:
      "Margin and markup are not the same. Markup measures how much you add on top of the cost. Margin measures how much of the price is left once everything is paid.",
  },
  lines: {
    product: { name: "Product cost", meaning: "What you pay to buy or make one unit." },
    materials: { name: "Materials", meaning: "What goes into one unit, from the cost sheet." },
    labour: { name: "Labour", meaning: "The pay for the time spent on one unit." },
    packaging: {
      name: "Packaging",
      meaning: "The box, bag, label and whatever else goes with it.",
    },
    indirect: {
      name: "Indirect cost",
      meaning: "This unit's share of costs such as gas and freight.",
    },
    team: { name: "Team", meaning: "Salaries, charges and benefits for the time worked." },
    overhead: { name: "Overhead", meaning: "This time's share of rent, internet and the like." },
    extras: {
      name: "Extra costs",
      meaning: "Materials, travel and other costs of this project alone.",
    },
    fees: { name: "Platform fees", meaning: "What the marketplace or card terminal keeps." },
    taxes: { name: "Taxes", meaning: "What goes to the government on this sale." },
    das: {
      name: "Taxes (estimate)",
      meaning: "This sale's share of the DAS, a fixed monthly payment.",
    },
    other: { name: "Other %", meaning: "Commission, ads and whatever else grows with the price." },
    fixedCosts: {
      name: "Fixed costs",
      meaning: "This sale's share of the rent and the month's bills.",
    },
    profit: { name: "Net profit", meaning: "What is left for you once everything is paid." },
  },

  products: {
    empty: {
      title: "No calculations yet",
      text: "Find the price that pays your costs, fees and taxes and still leaves the profit you want.",
    },
    privacy: "No account. Everything stays on this device.",
    now: (price) => `Now ${formatMoney(price)}`,
    menu: "List options",
    search: "Search by name or channel",
    filter: "Filter",
    sortBy: "Sort by",
    noResults: { title: "No results", text: "No product matches this search or filter." },
    showAll: "Show all",
  },
  filters: { all: "All", behind: "Price is behind" },
  sortOrders: { newest: "Newest", name: "Name", margin: "Lowest margin" },
  selection: {
    start: "Select products",
    purpose: "To change costs, update prices, share a price list or delete",
    end: "Leave selection",
    none: "Tap the products you want to select",
    all: (count) => `Select all (${formatQuantity(count)})`,
    clear: "Clear",
    count: (count, total) => `${formatQuantity(count)} of ${formatQuantity(total)} selected`,
  },
  bulk: {
    actions: {
      cost: "Change cost",
      prices: "Accept prices",
      share: "Price list",
      delete: "Delete",
    },
    preview: "Check before you apply",
    up: "Went up",
    down: "Went down",
    byHowMuch: "By how much?",
    typePercent: "Type the percentage to see its effect.",
    summary: (count, bandChanges) =>
      `${counted(count, "product changes", "products change")}, and ${counted(bandChanges, "changes", "change")} health band.`,
    pricesStay: "Saved prices stay as they are until you accept the suggested ones.",
    sheetsLeftOut: (count) =>
      `${counted(count, "product with a cost sheet is", "products with a cost sheet are")} left out: change the materials' prices in Settings.`,
    typedLeftOut: (count) =>
      `${counted(count, "product is", "products are")} left out, for having a price that you typed or no price possible.`,
    nothingToAccept: "There is no new price to accept.",
    onlyBehind: "Only prices that are behind",
    onTarget: (count) =>
      `${counted(count, "price already earns", "prices already earn")} the target margin.`,
    toDelete: "Will be deleted",
    deleteSummary: (count) => `${products(count)} will be deleted.`,
    canUndo: "You can undo it from the list, until you close the notice or the app.",
    apply: (count) => `Apply to ${formatQuantity(count)}`,
    delete: (count) => `Delete ${formatQuantity(count)}`,
    undo: "Undo",
    done: {
      cost: (count) => counted(count, "cost changed", "costs changed"),
      prices: (count) => counted(count, "price updated", "prices updated"),
      delete: (count) => `${products(count)} deleted`,
    },
  },
  priceList: { title: "Price list", privacy: "Your customer sees only names and prices." },

  calculator: {
    newTitle: "New calculation",
    editTitle: "Edit calculation",
    namePlaceholder: "E.g. Mug set",
    costs: "Costs per unit",
    fromSheet: "Worked out by the cost sheet. Open the sheet to change it.",
    goal: "Goal",
    fees: "Selling fees",
    otherCosts: "Other costs",
    otherCostsCount: "The percentages under “Other costs” count toward this too.",
    otherHint: "A seller's commission or ads, for example.",
    prompts: {
      marginToPrice: "Enter a cost to see the price",
      priceToMargin: "Enter the price to see the margin",
    },
  },
  productFields: {
    productCost: "Product cost",
    packagingCost: "Packaging cost",
    indirectCost: "Indirect cost",
    targetMarginPct: "Target margin",
    price: "Selling price",
    feePct: "Platform fee",
    feeFixed: "Fixed fee per sale",
    taxPct: "Tax",
    meiMonthlyUnits: "Monthly units, for the whole business",
    otherPct: "Other % of the price",
  },
  directions: { marginToPrice: "Margin → Price", priceToMargin: "Price → Margin" },
  taxModes: { percent: "Percentage", mei: "MEI" },
  ownPrice: {
    saved: "Saved price",
    yours: "Your price",
    kept: "Save keeps this price",
    replaced: "Save takes the new one",
    keep: "Keep it",
  },
  mei: {
    activity: "MEI activity",
    commerce: "Commerce",
    services: "Services",
    mixed: "Mixed",
    unitsHint: "Count all the products you expect to sell, not only this one.",
    estimate: (tax, share) =>
      `Estimate: ${formatMoney(tax)} per unit, ${formatShare(share)} of the price.`,
    fixedPayment: (das) =>
      `The DAS is a fixed ${formatMoney(das)} a month, divided here among the units. Change the amount in Settings.`,
    spreadOverHours: "The month's DAS takes the tax's place, spread over the team's hours.",
    table: "MEI: monthly DAS",
    tableNote: (year) =>
      `The app comes with the ${year} amounts. The DAS changes each year: check your slip.`,
    bundledAmount: (year, das) => `In ${year}: ${formatMoney(das)}`,
  },
  advice: {
    title: (channel) => `On ${channel}, a lower price pays more`,
    text: (better, current, step) =>
      `${formatMoney(better.price)} leaves ${formatMoney(better.profit)}. ${formatMoney(current.price)} leaves ${formatMoney(current.profit)}, because the fee steps up at ${formatMoney(step)}.`,
  },
  compare: {
    title: "Compare channels",
    intro:
      "This price's profit and margin on each channel, and the price that earns the target margin.",
    nothingYet: "Add the channels where you sell to see which pays most.",
    current: (name) => `${name} (current)`,
    priceFor: (percent) => `Price for ${formatQuantity(percent)}%`,
  },
  whatIf: {
    title: "What if",
    promotion: "Promotion",
    discount: "Discount",
    newPrice: "Discounted price",
    nothingLeft: "With this discount, the product is free.",
    extraSales: (share) =>
      share < 0
        ? `The fee is lower at this price: you earn the same with ${formatShare(-share)} fewer sales.`
        : `You need ${formatShare(share)} more sales to earn the same.`,
    noVolume: "At this price nothing is left from a sale: no volume makes up for it.",
    breakEven: "Break-even",
    lowestPrice: "Lowest price with no loss",
    contribution: "Contribution",
    contributionMeaning:
      "Contribution is what each sale, at full price, leaves to pay the month's fixed bills.",
    units: (units, bills) =>
      `Selling this product alone, you pay the fixed ${formatMoney(bills)} with ${counted(units, "unit", "units")} a month.`,
    needsFixedCosts: "Enter them to see how many sales pay for the month",
    shelfPrices: "Shelf prices",
    shelfHint: "Tap a price to use it.",
  },
  costSheet: {
    title: "Cost sheet",
    materials: "Materials",
    noLines: "List what goes into one whole recipe or batch. The app divides it by the yield.",
    quantity: "Used",
    quantityOf: (name) => `Quantity of ${name} used`,
    edit: (name) => `Edit ${name}`,
    remove: (name) => `Remove ${name} from the sheet`,
    unknownMaterial: "Unavailable material",
    cannotCost: "There is no cost while a material is unavailable",
    batch: "Yield and time",
    yield: "Yield",
    yieldHint: "Units per batch",
    minutes: "Working time",
    minutesHint: "For the whole batch",
    hourlyPay: "Hourly pay",
    hourlyPayHint: "Your time is a cost",
    batchCost: "Batch",
    materialsEach: "Materials/un",
    labourEach: "Labour/un",
    unitCost: "Cost per unit",
    use: "Use",
    deletion: {
      title: "Delete the cost sheet?",
      text: "Its last cost stays in the field, and no longer follows the materials' prices.",
    },
  },
  materials: {
    title: "Materials",
    purpose: "Ingredients and supplies for cost sheets",
    empty: {
      title: "No materials yet",
      text: "Enter each one once, the way you buy it, and use it in any cost sheet.",
    },
    noResults: { title: "No results", text: "No material has this name." },
    search: "Search materials",
    add: "Add material",
    newTitle: "New material",
    editTitle: "Edit material",
    namePlaceholder: "E.g. Dark chocolate",
    asBought: "How you buy it",
    example: "As on the receipt: R$\u00A042,00 for 1 kg.",
    packPrice: "Price paid",
    packSize: "Pack size",
    unit: "Unit",
    unitLocked: "This material is in use, so its kind of measure stays.",
    pack: ({ packPrice, packSize, unit }) =>
      `${formatMoney(toCents(packPrice))} for ${formatQuantity(packSize)} ${unit}`,
    editEffect: (count) =>
      `A new price changes the cost of ${products(count)}. Saved prices stay as they are.`,
    deleteWarning: (count) =>
      `It is used by ${products(count)}. It will be archived: it leaves the list, and no cost changes.`,
  },
  channels: {
    title: "Sales channels",
    purpose: "Marketplace, card and delivery fees",
    empty: {
      title: "No channels yet",
      text: "Enter the fees of the places where you sell, and the price comes out right even where the fee steps with it.",
    },
    add: "Add channel",
    chip: "Channel",
    ownFees: "Own fees",
    unknown: "Unavailable channel",
    editFees: "Edit fees",
    newTitle: "New channel",
    editTitle: "Edit channel",
    templatesIntro:
      "A template is a starting point. You check and adjust everything before saving.",
    blank: "Start from nothing",
    groups: { marketplace: "Marketplaces", direct: "Direct sales", delivery: "Delivery" },
    checkTemplate: (month) =>
      month
        ? `Fees as of ${formatMonth(month)}: check them against yours`
        : "Check it against your fees",
    asOf: (month) => `template of ${formatMonth(month)}`,
    commission: "Your category's commission",
    commissionHint: "It goes into every band's fee.",
    commissionRange: (lowest, highest) => `Usually ${lowest}% to ${highest}%.`,
    band: (position) => `Band ${position}`,
    bandCount: (count) => `${count} price bands`,
    from: "From this price",
    addBand: "Add band",
    removeBand: (position) => `Remove band ${position}`,
    bandsHint: "If the fee changes with the price, add a band for each change.",
    dependsOnPrice: "The fee depends on the price, and shows here once there is one.",
    range: (from, to) => {
      if (to !== undefined) return `Band from ${formatMoney(from)} to ${formatMoney(to)}`;
      return from > 0 ? `Band from ${formatMoney(from)} up` : "At any price";
    },
    editEffect:
      "Changing a fee updates the margin of this channel's products. Saved prices stay as they are.",
    deleteWarning: (count) =>
      `It is used by ${products(count)}. It will be archived: it leaves the list, and its fees still apply where it is used.`,
  },
  templates: {
    pix: { name: "Pix or cash", note: "No fee, unless your bank charges one." },
    debit: { name: "Debit card", note: CARD_NOTE },
    credit: { name: "Credit card", note: CARD_NOTE },
    creditIn12: { name: "Credit in 12", note: CARD_NOTE },
    shopee: {
      name: "Shopee",
      note: "The fee changes with the price. The first band's 70% applies only below R$\u00A09,00.",
    },
    mercadoLivreClassic: { name: "Mercado Livre Clássico", note: MERCADO_LIVRE_NOTE },
    mercadoLivrePremium: { name: "Mercado Livre Premium", note: MERCADO_LIVRE_NOTE },
    tiktokShop: { name: "TikTok Shop", note: "Includes the 6% shipping programme." },
    amazon: { name: "Amazon", note: "Individual plan." },
    ifoodBasic: { name: "iFood Básico", note: IFOOD_NOTE },
    ifoodDelivery: { name: "iFood Entrega", note: IFOOD_NOTE },
  },
  fixedCosts: {
    title: "Monthly fixed costs",
    cardTitle: "Products' fixed costs",
    intro: "Optional. Rent, power and wages become a share of each price, by Sebrae's method.",
    costs: "Monthly fixed costs",
    sales: "Monthly sales",
    setUp: "Make each price pay its share of the rent",
    cover: "Cover fixed costs",
    share: (share) => `Fixed costs take ${formatRate(share)} of each sale.`,
    needsSales: "Enter monthly sales above zero to work out the fixed-cost share.",
    aboveSales: "Fixed costs take all of the sales: no price covers that. Check both amounts.",
    newCalculations: "New calculations cover this share.",
    notTwice: "Rent is already in the fixed costs: do not put it in the indirect cost too.",
  },

  team: {
    title: "Team",
    empty: {
      title: "Add your first collaborator",
      text: "Find out what to charge per hour. Working alone? Add yourself, with the pay you want.",
    },
    activeCount: (active, total) => `${active} of ${total} active`,
    isActive: (name) => `Count ${name} in the calculations`,
    nobodyActive: "Activate at least one collaborator",
    needsCost: "Enter a salary to see the hourly rate",
    rate: "Suggested rate per hour",
    oneHour: "One hour of the team",
    monthlyCost: "Monthly cost",
    hours: "Hours",
    costPerHour: "Cost per hour",
    das: "DAS",
    overhead: "Overhead",
    editTerms: "Changes the margin, the tax and the overhead",
  },
  collaborator: {
    newTitle: "New collaborator",
    editTitle: "Edit collaborator",
    role: "Role",
    rolePlaceholder: "E.g. Designer",
    pay: "Pay",
    workingAlone: "Working alone? Add yourself, with the pay you want.",
    salary: "Monthly salary",
    benefits: "Monthly benefits",
    charges: "Payroll charges",
    chargesHint: "FGTS, INSS, 13th salary and holidays, on top of the salary.",
    estimates: (year) => `${year} estimates`,
    hours: "Productive hours per month",
    hoursHint:
      "Only the billable hours, not all the paid ones. Leave out meetings, quoting and idle time.",
    needsHours: "Enter the hours to see the cost per hour",
    deleteWarning: (projects) =>
      projects === 0
        ? "This person has no hours in any project. This cannot be undone."
        : `This person's hours will be removed from ${counted(projects, "project", "projects")}. To simulate, switch the person off instead.`,
  },
  hiring: {
    owner: "Owner or contractor",
    mei: "MEI's employee",
    simples: "Simples employee",
    presumido: "Lucro Presumido employee",
  },
  projects: {
    title: "Projects",
    empty: {
      title: "No projects yet",
      text: "Estimate each person's hours and get a quote that is ready to send.",
    },
    newTitle: "New project",
    editTitle: "Edit project",
    namePlaceholder: "E.g. Bakery website",
    hoursPerPerson: "Hours per person",
    noTeam: "To estimate hours, first add who will do the work.",
    excluded: "Excluded",
    hoursKept: (hours) => `${formatHours(hours)} kept, switched off`,
    includesOverhead: "The cost per hour includes its share of the overhead.",
    extraCosts: "Extra direct costs",
    totalCost: "Total cost",
    price: "Project price",
    agreedPrice: "Agreed price",
    agreedPriceHint: "“Can you do it for 1.500?” Type the amount and see the real margin.",
    needsHours: "Enter hours or costs to see the price",
    atAverage: (perHour, cost, price) =>
      `At the team's average ${formatHourly(perHour)}: cost ${formatMoney(cost)}, price ${formatMoney(price)}`,
  },
  quote: {
    title: "Quote",
    send: "Share quote",
    privacy: "This is all that your client sees.",
    text: (name, hours, price) =>
      `Quote: ${name}\n${hours > 0 ? `Estimated hours: ${formatHours(hours)}\n` : ""}Price: ${formatMoney(price)}`,
  },

  settings: {
    saved: "Saved",
    overhead: "Overhead per month",
    overheadHint: "Rent, internet, software and your accountant.",
    serviceTax: "How you pay tax",
    appearance: "Appearance",
    language: "Language",
    theme: "Theme",
  },
  languages: { system: "System", "pt-BR": "Português", en: "English" },
  themes: { system: "System", light: "Light", dark: "Dark" },
  rateFinder: {
    title: "Find my rate",
    regime: "Simples Nacional",
    annex: "Your annex",
    revenue: "Revenue in the last 12 months",
    revenueHint: "No revenue yet? Leave it empty.",
    effectiveRate: "Effective rate",
    use: "Use",
    tooHigh: (ceiling) => `Above ${formatMoney(ceiling)}, ask your accountant for the rate.`,
    note: (years) =>
      `Tables for ${years}. It is a starting point: confirm it with your accountant. An MEI pays the DAS, not this rate.`,
  },
  annexes: {
    I: { name: "I · Commerce", covers: "Shops and resale." },
    II: { name: "II · Industry", covers: "Those who make what they sell." },
    III: {
      name: "III · Services",
      covers:
        "Most services. Software, design and consulting belong here when payroll is at least 28% of revenue.",
    },
    IV: { name: "IV · Services", covers: "Building, cleaning, security and law." },
    V: {
      name: "V · Services",
      covers: "Software, design and consulting, when payroll is under 28% of revenue.",
    },
  },
  help: {
    title: "Help",
    purpose: "Margin, MEI, productive hours and privacy",
    margin: {
      title: "Margin and markup",
      paragraphs: [
        "Margin is the share of the price that is left after costs, fees and taxes. Markup is the price divided by the cost.",
        "Adding 20% to a cost of R$\u00A0100 gives R$\u00A0120, but the margin is 16,7%. For a 20% margin the price is R$\u00A0125, and more if there are fees and taxes.",
      ],
    },
    mei: {
      title: "MEI and DAS",
      paragraphs: [
        "An MEI pays a fixed amount each month, the DAS, however much is sold. The app divides the DAS among the month's units or hours, so the tax on each sale is an estimate.",
        "The DAS follows the minimum wage. When your slip changes, update the amount in Settings.",
      ],
    },
    hours: {
      title: "Productive hours",
      paragraphs: [
        "These are the hours that you can bill. Meetings, quoting and days without work cost money, but no client pays for them.",
        "A salary of R$\u00A04.000 costs R$\u00A025 an hour over 160 hours. If only 100 are billed, each costs R$\u00A040.",
      ],
    },
    savedPrice: {
      title: "Saved prices, and prices that are behind",
      paragraphs: [
        "The list shows the price that you saved, with today's margin. The app never changes that price by itself.",
        "If a cost or a fee rises and the margin falls below your target, “Now” shows the new suggested price. Accept it in the calculation or, for many at once, from the list's menu.",
      ],
    },
    privacy: {
      title: "Privacy",
      paragraphs: [
        "There is no account, and the app neither uses the internet nor asks for permissions. Your figures leave this device only when you share them.",
        "So there is no cloud copy either. Create a backup code before you change phones or uninstall the app.",
      ],
    },
  },

  data: {
    title: "Your data",
    onlyCopy: "The only copy is on this device. Keep a backup code from time to time.",
    deleteAll: "Delete all data",
    deleteQuestion: {
      title: "Delete all data?",
      text: "Products, team, projects, channels, materials and settings will be gone from this device. This cannot be undone.",
      confirmLabel: "Delete",
    },
    deleted: "All data was deleted",
    restored: "Backup restored",
  },
  backup: {
    create: "Create a backup code",
    title: "Backup code",
    intro:
      "One text with all your data. Send it to yourself, and paste it on another device to restore.",
    making: "Creating the code…",
    ready: "Your code is ready",
    contents: (counts) =>
      counts.length > 0 ? `${counts.join(", ")} and the settings` : "only the settings",
    holds: (contents) => `It holds ${contents}.`,
    length: (characters) =>
      `${formatQuantity(characters)} characters. Use the buttons to take the whole code.`,
    tooLongForChat: "It is too long for one WhatsApp message. Keep it in an email or a note.",
    keepPrivate: "Whoever has the code can see your costs and salaries.",
    incomplete: "Not all of the data could be read, so a backup would be incomplete.",
  },
  restore: {
    title: "Restore a backup",
    intro:
      "Paste the whole code. The rest of the message can come with it. Nothing changes until you confirm.",
    placeholder: "Paste here",
    review: "Check code",
    question: "Replace your data?",
    comparison: (createdAt, incoming, current) =>
      `The backup of ${formatDate(createdAt)} holds ${incoming}.\n\nIt replaces what is on this device: ${current}.`,
    replace: "Replace",
    problems: {
      foreign: "There is no Margem Viva code in this text. A code starts with MARGEMVIVA.",
      cut: "The code is cut short. Copy all of it, from MARGEMVIVA to :FIM.",
      altered: "The code was altered or lost a piece. Copy it again from the original.",
      newer: "The code is from a newer version. Update the app to restore it.",
      oversized: `The code is too large: the app holds up to ${LIMIT_TEXT.keySize} per list and ${LIMIT_TEXT.totalSize} in all.`,
      several: "There is more than one code in this text. Paste only the one to restore.",
    },
  },
  setAside: {
    title: "Damaged data",
    intro:
      "The app could not read these parts, and set each one aside. Copy it to recover names and amounts, or discard it.",
    none: "There is no damaged data.",
    keys: {
      productCalcs: "Products",
      collaborators: "Team",
      projects: "Projects",
      settings: "Settings",
    },
    discard: {
      title: "Discard this part?",
      text: "It will be gone for good. Your other data stays as it is.",
      confirmLabel: "Discard",
    },
  },
  storage: {
    notSaved: "Not saved, try again",
    retry: "Retry",
    review: "See the data",
    readFailed: {
      title: "Some of your data could not be read",
      text: "Nothing was deleted. For now, that part shows as empty or with the defaults.",
    },
    damaged: {
      title: "Some of your data was damaged",
      text: "The rest opened as usual, and the damaged part was set aside.",
    },
    newerVersion: {
      title: "Your data is from a newer version",
      text: "Update the app to save again. Until then, nothing is changed.",
    },
  },
  refusals: {
    productCalcs: limitOf(MAX_RECORDS.productCalcs, "products"),
    collaborators: limitOf(MAX_RECORDS.collaborators, "collaborators"),
    projects: limitOf(MAX_RECORDS.projects, "projects"),
    channels: limitOf(MAX_RECORDS.channels, "channels"),
    materials: limitOf(MAX_RECORDS.materials, "materials"),
    amount: `Not saved: an amount would pass the limit of ${LIMIT_TEXT.amount}.`,
    keySize: `A list has reached the limit of ${LIMIT_TEXT.keySize}. Delete what you do not use, so that this can be saved.`,
    totalSize: `Your data has reached the limit of ${LIMIT_TEXT.totalSize}. Delete what you do not use, so that this can be saved.`,
    newerVersion: "Not saved: your data is from a newer version. Update the app.",
    deleteFailed: "Could not delete everything. Try again.",
    restoreFailed: "Could not restore, and nothing changed.",
  },
  crash: {
    title: "Something went wrong on this screen",
    text: "What you saved is safe.",
    action: "Back to the start",
  },
};
