import { hasPaymentRisk } from "@/lib/chat/paymentRisk";

describe("hasPaymentRisk", () => {
  test.each([
    "Send the deposit to DE89 3704 0044 0532 0130 00 today",
    "de89370400440532013000",
    "IBAN: NL91 ABNA 0417 1643 00",
    "IT60X0542811101000000123456",
    "NO93 8601 1117 947",
    "FR14-2004-1010-0505-0001-3M02-606",
    "Pay at https://escrow.example/pay",
    "www.example.org",
    "See pay.example/van",
    "Details on example.com.",
  ])("detects %j", (body) => {
    expect(hasPaymentRisk(body)).toBe(true);
  });

  test.each([
    "Is it available?",
    "18.500,00 is my last price",
    "Call me at 0049 170 1234 5678",
    "Thanks.See you tomorrow",
    "Danke.Der Bus steht in Köln",
    "The VW T5 2.5 TDI has 212000 km",
  ])("ignores %j", (body) => {
    expect(hasPaymentRisk(body)).toBe(false);
  });
});
