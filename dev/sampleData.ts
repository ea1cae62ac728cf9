import { aChannel, aCollaborator, aProduct, aProject, priced, someSettings } from "./builders";
import type { AppData, ProductCalc } from "../src/model/types";

const settings = someSettings({
  channels: [
    aChannel("shopee", "Shopee"),
    aChannel("pix", "Pix"),
    aChannel("ifoodDelivery", "iFood Entrega"),
  ],
  materials: [
    { id: "chocolate", name: "Chocolate", packPrice: 42, packSize: 1, unit: "kg" },
    { id: "leite", name: "Leite condensado", packPrice: 7.49, packSize: 395, unit: "g" },
    { id: "forminha", name: "Forminha", packPrice: 5, packSize: 100, unit: "un" },
  ],
});

const PRODUCTS: Partial<ProductCalc>[] = [
  {
    name: "Kit de canecas",
    productCost: 50,
    packagingCost: 5,
    indirectCost: 5,
    feePct: 10,
    taxPct: 6,
  },
  { name: "Luminária de mesa", productCost: 41, channelId: "shopee", targetMarginPct: 25 },
  {
    name: "Bolo de pote",
    productCost: 13.5,
    channelId: "ifoodDelivery",
    taxMode: "mei",
    meiMonthlyUnits: 120,
    price: 21,
  },
  {
    name: "Camiseta estampada",
    productCost: 60,
    feePct: 10,
    taxPct: 6,
    direction: "priceToMargin",
    price: 70,
  },
  {
    name: "Brigadeiro",
    channelId: "pix",
    targetMarginPct: 35,
    costSheet: {
      lines: [
        { materialId: "chocolate", quantity: 150, unit: "g" },
        { materialId: "leite", quantity: 790, unit: "g" },
        { materialId: "forminha", quantity: 30, unit: "un" },
      ],
      yield: 30,
      minutes: 45,
      hourlyPay: 20,
    },
  },
  {
    name: "Vela aromática",
    productCost: 21.5,
    packagingCost: 1.8,
    channelId: "pix",
    taxPct: 6,
    price: 39.9,
  },
  {
    name: "Fone sem fio",
    productCost: 41,
    channelId: "shopee",
    direction: "priceToMargin",
    price: 85,
    targetMarginPct: 25,
  },
];

export const sampleData: AppData = {
  settings,
  productCalcs: PRODUCTS.map((fields) => priced(aProduct(fields), settings)),
  collaborators: [
    aCollaborator({ name: "Design", role: "Sócia", salary: 3000 }),
    aCollaborator({ name: "Programação", role: "Sócio", salary: 4500, order: 1 }),
    aCollaborator({
      name: "Estágio",
      role: "Meio período",
      salary: 1200,
      hoursPerMonth: 80,
      active: false,
      order: 2,
    }),
  ],
  projects: [
    aProject({
      name: "Site da padaria",
      hours: [
        { collaboratorId: "Design", hours: 10 },
        { collaboratorId: "Estágio", hours: 8 },
      ],
      extraCosts: 100,
    }),
    aProject({
      name: "Loja virtual",
      hours: [
        { collaboratorId: "Design", hours: 20 },
        { collaboratorId: "Programação", hours: 30 },
      ],
      agreedPrice: 1500,
    }),
  ],
};
