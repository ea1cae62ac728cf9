import { MAX_NAME_LENGTH, MAX_RECORDS } from "../../model/limits";
import type { Material } from "../../model/types";
import type { Breakdown } from "../../pricing/breakdown";
import { type BasisPoints, type Cents, type Permille, toCents } from "../../pricing/units";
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

const products = (count: number): string => counted(count, "produto", "produtos");
const limitOf = (count: number, things: string): string =>
  `Não foi salvo: o limite é de ${formatQuantity(count)} ${things}. Exclua algum para abrir espaço.`;
const CARD_NOTE = "Taxa do plano de entrada de uma maquininha. A sua pode ser outra.";
const MERCADO_LIVRE_NOTE =
  "Para pacotes de 300 a 500 g. Abaixo de R$\u00A011,90, a parte fixa é metade do preço.";
const IFOOD_NOTE = "Para pedidos pagos no app. A mensalidade entra nos seus custos fixos.";

export const ptBR = {
  languageTag: "pt-BR",
  appName: "Margem Viva",
  tabs: { products: "Produtos", services: "Serviços", settings: "Ajustes" },
  common: {
    back: "Voltar",
    cancel: "Cancelar",
    clearSearch: "Limpar a busca",
    copySuffix: "(cópia)",
    delete: "Excluir",
    dismiss: "Fechar",
    done: "Pronto",
    duplicate: "Duplicar",
    name: "Nome",
    next: "Próximo",
    optional: "Opcional",
    save: "Salvar",
    search: "Buscar",
  },
  counts: {
    productCalcs: products,
    collaborators: (count: number): string => counted(count, "colaborador", "colaboradores"),
    projects: (count: number): string => counted(count, "projeto", "projetos"),
    channels: (count: number): string => counted(count, "canal", "canais"),
    materials: (count: number): string => counted(count, "material", "materiais"),
  },
  input: {
    required: "Preencha este campo",
    notANumber: "Isso não é um número. Digite como 200 ou 1,5",
    negative: "Não pode ser negativo",
    zero: "Precisa ser maior que zero",
    tooManyDecimals: {
      0: "Use um número inteiro",
      2: "Use no máximo duas casas decimais",
      3: "Use no máximo três casas decimais",
    },
    ambiguous: (whole: string, decimal: string): string =>
      `Dá para ler de dois jeitos: digite ${whole} ou ${decimal}`,
    outOfRange: (min: string, max: string): string => `Precisa estar entre ${min} e ${max}`,
  },
  formProblems: {
    nameRequired: "Dê um nome",
    tooLong: `Use no máximo ${MAX_NAME_LENGTH} caracteres`,
    costRequired: "Informe um custo",
    payRequired: "Informe quanto vale uma hora desse trabalho",
    priceRequired: "Informe o preço",
    lowerTheMargin: "Não há preço possível. Baixe a margem, as taxas ou os custos",
    startAtZero: "A primeira faixa precisa começar em 0",
    mustRise: "Precisa ser maior que o início da faixa anterior",
  },
  discardEdits: {
    title: "Sair sem salvar?",
    text: "O que você mudou nesta tela será perdido.",
    confirmLabel: "Descartar",
  },
  deletion: {
    title: (name: string): string => `Excluir “${name}”?`,
    text: "Não dá para desfazer.",
  },
  reorder: {
    handle: (name: string): string => `Mudar a posição de ${name}`,
    moveUp: "Mover para cima",
    moveDown: "Mover para baixo",
  },
  share: {
    share: "Enviar",
    copy: "Copiar",
    copied: "Copiado. É só colar onde quiser.",
    copyFailed: "Não deu para copiar. Tente Enviar.",
    shareFailed: "Não dá para enviar por aqui. Use Copiar.",
    moreLines: (count: number): string => `…e mais ${counted(count, "linha", "linhas")}`,
  },

  health: { risk: "Risco", attention: "Atenção", healthy: "Saudável", optimal: "Ótima" },
  bands: {
    title: "Faixas de margem",
    current: "Você está aqui",
    risk: "abaixo de 0%",
    attention: "0% a 9,9%",
    healthy: "10% a 24,9%",
    optimal: "25% ou mais",
  },
  result: {
    suggestedPrice: "Preço sugerido",
    realMargin: "Margem real",
    margin: "Margem",
    markup: "Markup",
    revenue: "Receita",
    taxes: "Impostos",
    estimatedTaxes: "Impostos (est.)",
    netProfit: "Lucro líquido",
    profit: "Lucro",
    explain: "Explicar",
    noPrice: "Sem preço",
    impossible: "Taxas, impostos e margem chegam a 100% — não há preço possível",
    tooLarge: `O preço passaria do limite de ${LIMIT_TEXT.amount}`,
    checkField: (label: string): string => `Confira “${label}” para ver o resultado`,
    checkFields: "Preencha ou corrija os campos para ver o resultado",
    leaves: (profit: Cents): string =>
      profit < 0 ? `prejuízo ${formatMoney(-profit)}` : `lucro ${formatMoney(profit)}`,
    use: (price: Cents): string => `Usar ${formatMoney(price)}`,
  },
  detail: {
    title: "Para onde vai o preço",
    perHundred: (profit: Cents): string =>
      profit < 0
        ? `A cada R$\u00A0100 vendidos, você perde ${formatMoney(-profit)}.`
        : `De cada R$\u00A0100 vendidos, sobram ${formatMoney(profit)}.`,
    covered: "O que o preço paga",
    uncovered: (loss: Cents): string => `Faltam ${formatMoney(loss)}`,
    marginMeaning: "A parte do preço que fica com você:",
    markupMeaning: "Preço sobre o custo, antes de taxas e impostos:",
    noMarkup: "Preço sobre o custo. Sem custo, não há markup.",
    marginVersusMarkup:
      "Margem e markup não são a mesma coisa. O markup mede quanto você põe em cima do custo. A margem mede quanto do preço sobra depois de pagar tudo.",
  },
  lines: {
    product: {
      name: "Custo do produto",
      meaning: "O que você paga para comprar ou fazer uma unidade.",
    },
    materials: { name: "Materiais", meaning: "O que vai em uma unidade, pela ficha técnica." },
    labour: { name: "Mão de obra", meaning: "O pagamento do tempo gasto em uma unidade." },
    packaging: { name: "Embalagem", meaning: "Caixa, sacola, etiqueta e o que mais vai junto." },
    indirect: {
      name: "Custo indireto",
      meaning: "A parte desta unidade em gastos como gás e frete.",
    },
    team: { name: "Equipe", meaning: "Salários, encargos e benefícios do tempo trabalhado." },
    overhead: {
      name: "Despesas fixas",
      meaning: "A parte deste tempo no aluguel, internet e afins.",
    },
    extras: {
      name: "Custos extras",
      meaning: "Material, transporte e outros gastos só deste projeto.",
    },
    fees: { name: "Taxas de venda", meaning: "O que fica com o marketplace ou a maquininha." },
    taxes: { name: "Impostos", meaning: "O que vai para o governo nesta venda." },
    das: {
      name: "Impostos (estimativa)",
      meaning: "A parte desta venda no DAS, que é fixo por mês.",
    },
    other: { name: "Outros %", meaning: "Comissão, anúncios e o que mais sobe com o preço." },
    fixedCosts: {
      name: "Custos fixos",
      meaning: "A parte desta venda no aluguel e nas contas do mês.",
    },
    profit: { name: "Lucro líquido", meaning: "O que sobra para você depois de pagar tudo." },
  },

  products: {
    empty: {
      title: "Nenhum cálculo ainda",
      text: "Descubra o preço que paga custos, taxas e impostos e ainda deixa o lucro que você quer.",
    },
    privacy: "Sem cadastro. Tudo fica neste aparelho.",
    now: (price: Cents): string => `Agora ${formatMoney(price)}`,
    menu: "Opções da lista",
    search: "Buscar por nome ou canal",
    filter: "Filtrar",
    sortBy: "Ordenar por",
    noResults: {
      title: "Nada encontrado",
      text: "Nenhum produto combina com essa busca ou filtro.",
    },
    showAll: "Mostrar todos",
  },
  filters: { all: "Todos", behind: "Preço defasado" },
  sortOrders: { newest: "Mais novos", name: "Nome", margin: "Menor margem" },
  selection: {
    start: "Selecionar produtos",
    purpose: "Para mudar custos, atualizar preços, enviar uma tabela ou excluir",
    end: "Sair da seleção",
    none: "Toque nos produtos que quer selecionar",
    all: (count: number): string => `Selecionar todos (${formatQuantity(count)})`,
    clear: "Limpar",
    count: (count: number, total: number): string =>
      `${formatQuantity(count)} de ${counted(total, "selecionado", "selecionados")}`,
  },
  bulk: {
    actions: {
      cost: "Mudar custo",
      prices: "Aceitar preços",
      share: "Enviar tabela",
      delete: "Excluir",
    },
    preview: "Confira antes de aplicar",
    up: "Subiu",
    down: "Baixou",
    byHowMuch: "Quanto?",
    typePercent: "Digite a porcentagem para ver o efeito.",
    summary: (count: number, bandChanges: number): string =>
      `${counted(count, "produto muda", "produtos mudam")}. ${counted(bandChanges, "vai", "vão")} para outra faixa de margem.`,
    pricesStay: "Os preços salvos ficam como estão até você aceitar os sugeridos.",
    sheetsLeftOut: (count: number): string =>
      `${counted(count, "produto com ficha técnica fica", "produtos com ficha técnica ficam")} de fora: mude o preço dos materiais em Ajustes.`,
    typedLeftOut: (count: number): string =>
      `${counted(count, "produto fica", "produtos ficam")} de fora, por ter preço digitado por você ou nenhum preço possível.`,
    nothingToAccept: "Não há preço novo para aceitar.",
    onlyBehind: "Só os preços defasados",
    onTarget: (count: number): string =>
      `${counted(count, "preço já dá", "preços já dão")} a margem desejada.`,
    toDelete: "Será excluído",
    deleteSummary: (count: number): string =>
      `${counted(count, "produto será excluído", "produtos serão excluídos")}.`,
    canUndo: "Dá para desfazer na lista, até você fechar o aviso ou o app.",
    apply: (count: number): string => `Aplicar (${formatQuantity(count)})`,
    delete: (count: number): string => `Excluir (${formatQuantity(count)})`,
    undo: "Desfazer",
    done: {
      cost: (count: number): string => counted(count, "custo alterado", "custos alterados"),
      prices: (count: number): string => counted(count, "preço atualizado", "preços atualizados"),
      delete: (count: number): string => counted(count, "produto excluído", "produtos excluídos"),
    },
  },
  priceList: { title: "Tabela de preços", privacy: "Seu cliente vê só nomes e preços." },

  calculator: {
    newTitle: "Novo cálculo",
    editTitle: "Editar cálculo",
    namePlaceholder: "Ex.: Kit de canecas",
    costs: "Custos por unidade",
    fromSheet: "Calculado pela ficha técnica. Abra a ficha para mudar.",
    goal: "Objetivo",
    fees: "Taxas de venda",
    otherCosts: "Outros custos",
    otherCostsCount: "As porcentagens de “Outros custos” também entram nessa soma.",
    otherHint: "Comissão de vendedor ou anúncios, por exemplo.",
    prompts: {
      marginToPrice: "Informe um custo para ver o preço",
      priceToMargin: "Informe o preço para ver a margem",
    },
  },
  productFields: {
    productCost: "Custo do produto",
    packagingCost: "Embalagem",
    indirectCost: "Custo indireto",
    targetMarginPct: "Margem desejada",
    price: "Preço de venda",
    feePct: "Taxa da plataforma",
    feeFixed: "Taxa fixa por venda",
    taxPct: "Imposto",
    meiMonthlyUnits: "Unidades por mês, no negócio todo",
    otherPct: "Outros % do preço",
  },
  directions: { marginToPrice: "Margem → Preço", priceToMargin: "Preço → Margem" },
  taxModes: { percent: "Porcentagem", mei: "MEI" },
  ownPrice: {
    saved: "Preço salvo",
    yours: "Seu preço",
    kept: "Salvar mantém este preço",
    replaced: "Salvar troca pelo novo",
    keep: "Manter",
  },
  mei: {
    activity: "Atividade do MEI",
    commerce: "Comércio",
    services: "Serviços",
    mixed: "Comércio e serviços",
    unitsHint: "Some todos os produtos que você vende, não só este.",
    estimate: (tax: Cents, share: Permille): string =>
      `Estimativa: ${formatMoney(tax)} por unidade, ${formatShare(share)} do preço.`,
    fixedPayment: (das: Cents): string =>
      `O DAS é fixo, ${formatMoney(das)} por mês, e aqui é dividido pelas unidades. Mude o valor em Ajustes.`,
    spreadOverHours: "O DAS do mês entra no lugar do imposto, dividido pelas horas da equipe.",
    table: "MEI: DAS mensal",
    tableNote: (year: number): string =>
      `O app traz os valores de ${year}. O DAS muda todo ano: confira no seu boleto.`,
    bundledAmount: (year: number, das: Cents): string => `Em ${year}: ${formatMoney(das)}`,
  },
  advice: {
    title: (channel: string): string => `${channel}: um preço menor rende mais`,
    text: (better: Breakdown, current: Breakdown, step: Cents): string =>
      `${formatMoney(better.price)} deixa ${formatMoney(better.profit)}. ${formatMoney(current.price)} deixa ${formatMoney(current.profit)}, porque a taxa sobe em ${formatMoney(step)}.`,
  },
  compare: {
    title: "Comparar canais",
    intro: "O lucro e a margem deste preço em cada canal, e o preço que dá a margem desejada.",
    nothingYet: "Adicione os canais em que você vende para ver qual rende mais.",
    current: (name: string): string => `${name} (atual)`,
    priceFor: (percent: number): string => `Preço p/ ${formatQuantity(percent)}%`,
  },
  whatIf: {
    title: "Simular",
    promotion: "Promoção",
    discount: "Desconto",
    newPrice: "Preço com desconto",
    nothingLeft: "Com esse desconto, o produto sai de graça.",
    extraSales: (share: Permille): string =>
      share < 0
        ? `Nesse preço a taxa é menor: você ganha o mesmo vendendo ${formatShare(-share)} a menos.`
        : `Você precisa vender ${formatShare(share)} a mais para ganhar o mesmo.`,
    noVolume: "Nesse preço não sobra nada de cada venda: nenhum volume compensa.",
    breakEven: "Ponto de equilíbrio",
    lowestPrice: "Menor preço sem prejuízo",
    contribution: "Contribuição",
    contributionMeaning:
      "Contribuição é o que cada venda, no preço cheio, deixa para pagar as contas fixas do mês.",
    units: (units: number, bills: Cents): string =>
      `Vendendo só este produto, você paga os ${formatMoney(bills)} fixos com ${counted(units, "unidade", "unidades")} por mês.`,
    needsFixedCosts: "Informe para saber quantas vendas pagam o mês",
    shelfPrices: "Preços de prateleira",
    shelfHint: "Toque em um preço para usar.",
  },
  costSheet: {
    title: "Ficha técnica",
    materials: "Materiais",
    noLines: "Liste o que vai em uma receita ou lote inteiro. O app divide pelo rendimento.",
    quantity: "Quanto usa",
    quantityOf: (name: string): string => `Quantidade usada de ${name}`,
    edit: (name: string): string => `Editar ${name}`,
    remove: (name: string): string => `Tirar ${name} da ficha`,
    unknownMaterial: "Material indisponível",
    cannotCost: "Não dá para calcular com um material indisponível",
    batch: "Rendimento e tempo",
    yield: "Rendimento",
    yieldHint: "Unidades por lote",
    minutes: "Tempo de trabalho",
    minutesHint: "Do lote inteiro",
    hourlyPay: "Valor da hora",
    hourlyPayHint: "Seu tempo é custo",
    batchCost: "Lote",
    materialsEach: "Materiais/un",
    labourEach: "Trabalho/un",
    unitCost: "Custo por unidade",
    use: "Usar",
    deletion: {
      title: "Excluir a ficha técnica?",
      text: "O último custo fica no campo, e deixa de acompanhar o preço dos materiais.",
    },
  },
  materials: {
    title: "Materiais",
    purpose: "Ingredientes e insumos das fichas técnicas",
    empty: {
      title: "Nenhum material ainda",
      text: "Cadastre cada um uma vez, do jeito que você compra, e use em qualquer ficha técnica.",
    },
    noResults: { title: "Nada encontrado", text: "Nenhum material tem esse nome." },
    search: "Buscar material",
    add: "Incluir material",
    newTitle: "Novo material",
    editTitle: "Editar material",
    namePlaceholder: "Ex.: Chocolate meio amargo",
    asBought: "Como você compra",
    example: "Do jeito que está na nota: R$\u00A042,00 por 1 kg.",
    packPrice: "Preço pago",
    packSize: "Quanto vem",
    unit: "Unidade",
    unitLocked: "Este material está em uso, então o tipo de medida não muda.",
    pack: ({ packPrice, packSize, unit }: Material): string =>
      `${formatMoney(toCents(packPrice))} por ${formatQuantity(packSize)} ${unit}`,
    editEffect: (count: number): string =>
      `Um preço novo muda o custo de ${products(count)}. Os preços salvos não mudam.`,
    deleteWarning: (count: number): string =>
      `Está em uso em ${products(count)}. Ele será arquivado: sai da lista, e nenhum custo muda.`,
  },
  channels: {
    title: "Canais de venda",
    purpose: "Taxas de marketplaces, cartões e delivery",
    empty: {
      title: "Nenhum canal ainda",
      text: "Cadastre as taxas de onde você vende, e o preço sai certo mesmo quando a taxa muda por faixa.",
    },
    add: "Adicionar canal",
    chip: "Canal",
    ownFees: "Taxas próprias",
    unknown: "Canal indisponível",
    editFees: "Editar taxas",
    newTitle: "Novo canal",
    editTitle: "Editar canal",
    templatesIntro:
      "Os modelos são um ponto de partida. Você confere e ajusta tudo antes de salvar.",
    blank: "Começar do zero",
    groups: { marketplace: "Marketplaces", direct: "Venda direta", delivery: "Delivery" },
    checkTemplate: (month: string | undefined): string =>
      month ? `Taxas de ${formatMonth(month)}: confira com as suas` : "Confira com as suas taxas",
    asOf: (month: string): string => `modelo de ${formatMonth(month)}`,
    commission: "Comissão da sua categoria",
    commissionHint: "Ela entra na taxa de todas as faixas.",
    commissionRange: (lowest: number, highest: number): string =>
      `Costuma ir de ${lowest}% a ${highest}%.`,
    band: (position: number): string => `Faixa ${position}`,
    bandCount: (count: number): string => `${count} faixas de preço`,
    from: "A partir do preço",
    addBand: "Adicionar faixa",
    removeBand: (position: number): string => `Remover a faixa ${position}`,
    bandsHint: "Se a taxa muda conforme o preço, adicione uma faixa para cada mudança.",
    dependsOnPrice: "A taxa depende do preço, e aparece aqui junto com ele.",
    range: (from: Cents, to: Cents | undefined): string => {
      if (to !== undefined) return `Faixa de ${formatMoney(from)} a ${formatMoney(to)}`;
      return from > 0 ? `Faixa a partir de ${formatMoney(from)}` : "Em qualquer preço";
    },
    editEffect:
      "Mudar uma taxa atualiza a margem dos produtos deste canal. Os preços salvos não mudam.",
    deleteWarning: (count: number): string =>
      `Está em uso em ${products(count)}. Ele será arquivado: sai da lista, e as taxas continuam valendo para quem já usa.`,
  },
  templates: {
    pix: { name: "Pix ou dinheiro", note: "Sem taxa, a não ser que seu banco cobre." },
    debit: { name: "Cartão de débito", note: CARD_NOTE },
    credit: { name: "Cartão de crédito", note: CARD_NOTE },
    creditIn12: { name: "Crédito em 12x", note: CARD_NOTE },
    shopee: {
      name: "Shopee",
      note: "A taxa muda conforme o preço. Os 70% da primeira faixa valem só abaixo de R$\u00A09,00.",
    },
    mercadoLivreClassic: { name: "Mercado Livre Clássico", note: MERCADO_LIVRE_NOTE },
    mercadoLivrePremium: { name: "Mercado Livre Premium", note: MERCADO_LIVRE_NOTE },
    tiktokShop: { name: "TikTok Shop", note: "Inclui os 6% do programa de frete." },
    amazon: { name: "Amazon", note: "Plano individual." },
    ifoodBasic: { name: "iFood Básico", note: IFOOD_NOTE },
    ifoodDelivery: { name: "iFood Entrega", note: IFOOD_NOTE },
  },
  fixedCosts: {
    title: "Custos fixos do mês",
    cardTitle: "Custos fixos dos produtos",
    intro:
      "Opcional. Aluguel, luz e salários viram uma parte de cada preço, pelo método do Sebrae.",
    costs: "Custos fixos por mês",
    sales: "Faturamento por mês",
    setUp: "Faça cada preço pagar a sua parte do aluguel",
    cover: "Cobrir os custos fixos",
    share: (share: BasisPoints): string =>
      `Os custos fixos levam ${formatRate(share)} de cada venda.`,
    needsSales: "Informe um faturamento acima de zero para calcular a parte dos custos fixos.",
    aboveSales:
      "Os custos fixos levam todas as vendas: nenhum preço cobre isso. Confira os dois valores.",
    newCalculations: "Os novos cálculos já cobrem essa parte.",
    notTwice: "O aluguel já entra nos custos fixos: não repita no custo indireto.",
  },

  team: {
    title: "Equipe",
    empty: {
      title: "Adicione seu primeiro colaborador",
      text: "Descubra quanto cobrar por hora. Trabalha por conta própria? Comece por você, com o salário que quer tirar.",
    },
    activeCount: (active: number, total: number): string =>
      `${active} de ${counted(total, "ativo", "ativos")}`,
    isActive: (name: string): string => `Contar ${name} nos cálculos`,
    nobodyActive: "Ative pelo menos um colaborador",
    needsCost: "Informe um salário para ver o valor da hora",
    rate: "Valor sugerido por hora",
    oneHour: "Uma hora da equipe",
    monthlyCost: "Custo mensal",
    hours: "Horas",
    costPerHour: "Custo por hora",
    das: "DAS",
    overhead: "Fixos",
    editTerms: "Muda a margem, o imposto e as despesas fixas",
  },
  collaborator: {
    newTitle: "Novo colaborador",
    editTitle: "Editar colaborador",
    role: "Função",
    rolePlaceholder: "Ex.: Designer",
    pay: "Quanto custa por mês",
    workingAlone: "Trabalha por conta própria? Cadastre você, com o salário que quer tirar.",
    salary: "Salário",
    benefits: "Benefícios",
    charges: "Encargos",
    chargesHint: "FGTS, INSS, 13º e férias, sobre o salário.",
    estimates: (year: number): string => `Estimativas de ${year}`,
    hours: "Horas produtivas por mês",
    hoursHint:
      "Só as horas que dá para cobrar de clientes, não todas as horas pagas. Tire reuniões, orçamentos e tempo parado.",
    needsHours: "Informe as horas para ver o custo por hora",
    deleteWarning: (projects: number): string =>
      projects === 0
        ? "Essa pessoa não tem horas em nenhum projeto. Não dá para desfazer."
        : `As horas dessa pessoa saem de ${counted(projects, "projeto", "projetos")}. Para só simular, desative a pessoa na equipe.`,
  },
  hiring: {
    owner: "Dono ou PJ",
    mei: "CLT de MEI",
    simples: "CLT no Simples",
    presumido: "CLT no Lucro Presumido",
  },
  projects: {
    title: "Projetos",
    empty: {
      title: "Nenhum projeto ainda",
      text: "Estime as horas de cada pessoa e tenha um orçamento pronto para enviar.",
    },
    newTitle: "Novo projeto",
    editTitle: "Editar projeto",
    namePlaceholder: "Ex.: Site da padaria",
    hoursPerPerson: "Horas por pessoa",
    noTeam: "Para estimar as horas, cadastre primeiro quem vai trabalhar.",
    excluded: "Pessoa inativa",
    hoursKept: (hours: number): string => `${formatHours(hours)} guardadas, fora do cálculo`,
    includesOverhead: "O custo por hora inclui a parte das despesas fixas.",
    extraCosts: "Custos diretos extras",
    totalCost: "Custo total",
    price: "Preço do projeto",
    agreedPrice: "Preço combinado",
    agreedPriceHint: "“Faz por 1.500?” Digite o valor e veja a margem real.",
    needsHours: "Informe horas ou custos para ver o preço",
    atAverage: (perHour: Cents, cost: Cents, price: Cents): string =>
      `Pela média da equipe, ${formatHourly(perHour)}: custo ${formatMoney(cost)}, preço ${formatMoney(price)}`,
  },
  quote: {
    title: "Orçamento",
    send: "Enviar orçamento",
    privacy: "Seu cliente vê só isto: nada de custos, salários ou margem.",
    text: (name: string, hours: number, price: Cents): string =>
      `Orçamento: ${name}\n${hours > 0 ? `Horas estimadas: ${formatHours(hours)}\n` : ""}Valor: ${formatMoney(price)}`,
  },

  settings: {
    saved: "Salvo",
    overhead: "Despesas fixas por mês",
    overheadHint: "Aluguel, internet, programas e contador.",
    serviceTax: "Como você paga imposto",
    appearance: "Aparência",
    language: "Idioma",
    theme: "Tema",
  },
  languages: { system: "Sistema", "pt-BR": "Português", en: "English" },
  themes: { system: "Sistema", light: "Claro", dark: "Escuro" },
  rateFinder: {
    title: "Achar minha alíquota",
    regime: "Simples Nacional",
    annex: "Seu anexo",
    revenue: "Faturamento dos últimos 12 meses",
    revenueHint: "Ainda não faturou? Deixe em branco.",
    effectiveRate: "Alíquota efetiva",
    use: "Usar",
    tooHigh: (ceiling: Cents): string =>
      `Acima de ${formatMoney(ceiling)}, peça a alíquota ao seu contador.`,
    note: (years: string): string =>
      `Tabelas de ${years}. É um ponto de partida: confirme com seu contador. Quem é MEI paga o DAS, não esta alíquota.`,
  },
  annexes: {
    I: { name: "I · Comércio", covers: "Lojas e revenda." },
    II: { name: "II · Indústria", covers: "Quem fabrica o que vende." },
    III: {
      name: "III · Serviços",
      covers:
        "Serviços em geral. Software, design e consultoria entram aqui quando a folha é de pelo menos 28% do faturamento.",
    },
    IV: { name: "IV · Serviços", covers: "Obras, limpeza, vigilância e advocacia." },
    V: {
      name: "V · Serviços",
      covers: "Software, design e consultoria, quando a folha é menor que 28% do faturamento.",
    },
  },
  help: {
    title: "Ajuda",
    purpose: "Margem, MEI, horas produtivas e privacidade",
    margin: {
      title: "Margem e markup",
      paragraphs: [
        "Margem é a parte do preço que sobra depois de custos, taxas e impostos. Markup é o preço dividido pelo custo.",
        "Pôr 20% em cima de um custo de R$\u00A0100 dá R$\u00A0120, mas a margem é de 16,7%. Para ter 20% de margem, o preço é R$\u00A0125, e mais ainda se houver taxas e impostos.",
      ],
    },
    mei: {
      title: "MEI e DAS",
      paragraphs: [
        "O MEI paga um valor fixo por mês, o DAS, venda muito ou pouco. O app divide o DAS pelas unidades ou horas do mês, e por isso o imposto de cada venda é uma estimativa.",
        "O DAS acompanha o salário mínimo. Quando o seu boleto mudar, atualize o valor em Ajustes.",
      ],
    },
    hours: {
      title: "Horas produtivas",
      paragraphs: [
        "São as horas que você consegue cobrar. Reuniões, orçamentos e dias sem trabalho custam dinheiro, mas nenhum cliente paga por eles.",
        "Um salário de R$\u00A04.000 custa R$\u00A025 por hora em 160 horas. Se só 100 são cobradas, cada uma custa R$\u00A040.",
      ],
    },
    savedPrice: {
      title: "Preço salvo e preço defasado",
      paragraphs: [
        "A lista mostra o preço que você salvou, com a margem de hoje. O app nunca muda esse preço sozinho.",
        "Se um custo ou uma taxa sobe e a margem cai abaixo da desejada, aparece “Agora” com o novo preço sugerido. Aceite no cálculo ou, para vários de uma vez, no menu da lista.",
      ],
    },
    privacy: {
      title: "Privacidade",
      paragraphs: [
        "Não há cadastro, e o app não usa a internet nem pede permissões. Seus números só saem deste aparelho quando você mesmo envia.",
        "Por isso também não há cópia na nuvem. Crie um código de backup antes de trocar de celular ou desinstalar o app.",
      ],
    },
  },

  data: {
    title: "Seus dados",
    onlyCopy: "A única cópia fica neste aparelho. Guarde um código de backup de vez em quando.",
    deleteAll: "Apagar todos os dados",
    deleteQuestion: {
      title: "Apagar todos os dados?",
      text: "Produtos, equipe, projetos, canais, materiais e ajustes somem deste aparelho. Não dá para desfazer.",
      confirmLabel: "Apagar",
    },
    deleted: "Todos os dados foram apagados",
    restored: "Backup restaurado",
  },
  backup: {
    create: "Criar código de backup",
    title: "Código de backup",
    intro:
      "Um texto com todos os seus dados. Envie para você mesmo e cole em outro aparelho para restaurar.",
    making: "Criando o código…",
    ready: "Seu código está pronto",
    contents: (counts: string[]): string =>
      counts.length > 0 ? `${counts.join(", ")} e os ajustes` : "só os ajustes",
    holds: (contents: string): string => `Ele guarda ${contents}.`,
    length: (characters: number): string =>
      `${formatQuantity(characters)} caracteres. Use os botões para levar o código inteiro.`,
    tooLongForChat:
      "É longo demais para uma mensagem de WhatsApp. Guarde em um e-mail ou em uma nota.",
    keepPrivate: "Quem tiver o código vê seus custos e salários.",
    incomplete: "Nem todos os dados puderam ser lidos, e o backup sairia incompleto.",
  },
  restore: {
    title: "Restaurar backup",
    intro: "Cole o código inteiro. Pode vir com o resto da mensagem. Nada muda até você confirmar.",
    placeholder: "Cole aqui",
    review: "Conferir código",
    question: "Substituir seus dados?",
    comparison: (createdAt: string, incoming: string, current: string): string =>
      `O backup de ${formatDate(createdAt)} traz ${incoming}.\n\nEle substitui o que há neste aparelho: ${current}.`,
    replace: "Substituir",
    problems: {
      foreign: "Não há um código do Margem Viva nesse texto. Ele começa com MARGEMVIVA.",
      cut: "O código está cortado. Copie tudo, de MARGEMVIVA até :FIM.",
      altered: "O código foi alterado ou perdeu um pedaço. Copie de novo do original.",
      newer: "O código é de uma versão mais nova. Atualize o app para restaurar.",
      oversized: `O código é grande demais: o app guarda até ${LIMIT_TEXT.keySize} por lista e ${LIMIT_TEXT.totalSize} no total.`,
      several: "Há mais de um código nesse texto. Cole só o que quer restaurar.",
    },
  },
  setAside: {
    title: "Dados danificados",
    intro:
      "O app não conseguiu ler estes trechos e guardou cada um à parte. Copie para recuperar nomes e valores, ou descarte.",
    none: "Não há dados danificados.",
    keys: {
      productCalcs: "Produtos",
      collaborators: "Equipe",
      projects: "Projetos",
      settings: "Ajustes",
    },
    discard: {
      title: "Descartar este trecho?",
      text: "Ele some de vez. Seus outros dados ficam como estão.",
      confirmLabel: "Descartar",
    },
  },
  storage: {
    notSaved: "Não foi salvo, tente de novo",
    retry: "Tentar de novo",
    review: "Ver os dados",
    readFailed: {
      title: "Não deu para ler parte dos seus dados",
      text: "Nada foi apagado. Por enquanto, essa parte aparece vazia ou com os valores padrão.",
    },
    damaged: {
      title: "Parte dos dados estava danificada",
      text: "O resto abriu normalmente, e o trecho danificado ficou guardado à parte.",
    },
    newerVersion: {
      title: "Seus dados são de uma versão mais nova",
      text: "Atualize o app para voltar a salvar. Até lá, nada é alterado.",
    },
  },
  refusals: {
    productCalcs: limitOf(MAX_RECORDS.productCalcs, "produtos"),
    collaborators: limitOf(MAX_RECORDS.collaborators, "colaboradores"),
    projects: limitOf(MAX_RECORDS.projects, "projetos"),
    channels: limitOf(MAX_RECORDS.channels, "canais"),
    materials: limitOf(MAX_RECORDS.materials, "materiais"),
    amount: `Não foi salvo: um valor passaria do limite de ${LIMIT_TEXT.amount}.`,
    keySize: `Uma lista chegou ao limite de ${LIMIT_TEXT.keySize}. Exclua o que não usa para poder salvar.`,
    totalSize: `Seus dados chegaram ao limite de ${LIMIT_TEXT.totalSize}. Exclua o que não usa para poder salvar.`,
    newerVersion: "Não foi salvo: seus dados são de uma versão mais nova. Atualize o app.",
    deleteFailed: "Não deu para apagar tudo. Tente de novo.",
    restoreFailed: "Não deu para restaurar, e nada mudou.",
  },
  crash: {
    title: "Algo deu errado nesta tela",
    text: "O que você salvou está seguro.",
    action: "Voltar ao início",
  },
};

export type Texts = typeof ptBR;
