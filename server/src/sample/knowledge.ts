/** Fern & Field's help pages, by title. */
export const SAMPLE_KNOWLEDGE: Record<string, string> = {
  'Returns policy': `
# Returns
You can return any unused item or healthy plant within 30 days of delivery for a full refund. Tell us your order number and we will e-mail you a prepaid return label.

# Refunds
We refund your original payment method within 5 working days of the return reaching us. Your bank may take another 2–3 days to show the money.

# Exchanges
We are happy to exchange a pot or plant for another size or colour within 30 days. Tell us which one you would like instead, and we will send it with no extra shipping.

# Damaged, broken or dead on arrival
We are sorry when that happens. If a plant or pot arrives damaged, send us a photo within 14 days of delivery and we will replace it for free. There is no need to send it back.

# Wrong or missing item
If we sent the wrong item, or something is missing from your parcel, send us your order number and a photo of what arrived. We will ship the right item the next working day at no cost.

# Changing or cancelling an order
We can cancel an order, or change its items or delivery address, until it has shipped. Send us the order number and what you would like changed.`,

  'Shipping policy': `
# Shipping cost and delivery time
Standard shipping costs $6 and takes 3–5 working days. It is free for orders over $60.

# Express delivery
Express delivery costs $15. Order by noon from Monday to Thursday and it arrives the next day.

# Where we ship
We ship to every state of the continental United States. Plant import rules mean that we cannot ship abroad, to Canada, Europe or any other country, nor to Alaska or Hawaii.

# Packing and cold weather
Every plant travels upright in a recyclable box, with its soil held in place. In winter we add a heat pack for free, and we hold an order back when a hard frost is forecast.

# Collecting from the shop
You can pick up your order at the shop for free. Choose "Collect" at checkout, and it will be ready in two hours.`,

  'Plant care guide': `
# Watering
Water when the top inch of soil feels dry, which for most house plants is about once a week in summer and every two weeks in winter. Let the pot drain, and never leave it standing in water.

# Yellow leaves
Yellow leaves usually mean too much water. Let the soil dry out before you water again, check that the pot drains, and trim off the yellow leaves.

# Brown tips and drooping
Brown, crispy tips or drooping leaves usually mean dry air or thirst. Give the plant a good soak, and move it away from radiators and draughts.

# Light
Most of our plants like bright light, out of direct sun. For a dark room or an office with low light, choose a snake plant, a ZZ plant or a pothos.

# Pets
Calatheas, parlour palms, spider plants and Boston ferns are safe for cats and dogs. Monstera, pothos, snake plants, ZZ plants and fiddle leaf figs are toxic if chewed, so keep them out of reach.

# Repotting
Repot in spring, once roots grow out of the drainage holes. Choose a pot about 2 inches wider than the old one, and use fresh potting mix.

# Feeding
Feed with liquid fertiliser once a month from March to September. Plants need no food in winter.

# Pests
For small flies, gnats, mites or other bugs, move the plant away from the others and wipe its leaves with neem oil once a week for three weeks. Letting the soil dry out also gets rid of gnats.`,

  'Shop questions': `
What are your opening hours?
We are open Monday to Friday from 9 am to 6 pm, and on Saturday from 10 am to 4 pm. We are closed on Sunday.

Where is the shop, and is there parking?
Our address is 14 Alder Lane, Portland. There is free parking behind the building.

Which payment methods do you accept?
You can pay by credit or debit card, Apple Pay or PayPal. In the shop we also take cash.

Do you sell gift cards?
Yes, gift cards from $10 to $200 are sent by e-mail and never expire.

Can I send a plant as a gift, with a message?
Yes. Write your message at checkout and we will add a handwritten note, and leave the prices out of the parcel.

Do plants come with a pot?
Plants come in a plastic nursery pot. Decorative ceramic and terracotta pots are sold separately.

When will a sold-out plant be back in stock?
New plants arrive every Tuesday. Tell us which one you are waiting for, and we will let you know when it is back.

Do you offer discounts for offices or bulk orders?
Yes, orders of ten plants or more get 15% off. Tell us what you have in mind and we will send a quote.`,
};
