/**
 * Everyday English that a customer and a help page may use for the same thing. One meaning a line;
 * a hyphen joins a phrase of two words. Endings are covered by stemming, irregular forms are listed.
 */
export const SYNONYMS = `
ship deliver delivery postage courier dispatch
return send-back sending-back sent-back it-back
refund reimburse money-back my-money
exchange swap
cost price charge fee rate how-much expensive cheap
damaged broken broke cracked faulty defective smashed torn snapped
buy bought purchase
cancel cancellation call-off
change modify edit update amend alter
wrong incorrect mistake
missing lost lose misplace
discount coupon promo voucher deal
pay paid payment
address location where-are
abroad international overseas foreign
collect pick-up pickup it-up
gift present
parcel package
arrive receive
late delay overdue
quick fast express urgent
guarantee warranty
invoice receipt
shop store
phone telephone
delete remove
login log-in sign-in
register sign-up
stock available restock
size dimension measurement
how-long how-soon many-days time working-days business-days
child children kid
problem issue trouble
choose chose select
begin began start
send sent
big bigger large larger
small smaller little tiny
`;
