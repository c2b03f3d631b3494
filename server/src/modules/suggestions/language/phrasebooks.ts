import type { Fulfillment } from '@support/domain';
import type { Language } from './languages';

/** All that the built-in drafter says in its own words. `{number}` and `{tracking}` are filled in. */
export interface Phrasebook extends Record<Fulfillment, string> {
  greeting: string;
  howCanWeHelp: string;
  welcome: string;
  noAnswer: string;
  personHere: string;
  personComing: string;
  tracking: string;
  askForOrder: string;
  askForNumber: string;
  askForEmail: string;
  noSuchOrder: string;
  writeFromOrderEmail: string;
}

export const PHRASEBOOKS: Record<Language, Phrasebook> = {
  en: {
    greeting: 'Hi',
    howCanWeHelp: 'Thanks for getting in touch. How can we help?',
    welcome: 'You’re welcome! Let us know if there is anything else we can do.',
    noAnswer:
      'Thanks for your message. I couldn’t find this in our help pages. Could you tell me a few more details, so that I can get you the right answer?',
    personHere: 'You’re through to a person on our team. How can I help?',
    personComing: 'Of course. I’ve passed this to our team, and a person will reply here.',
    unfulfilled: 'We have your order #{number} and are getting it ready. It has not shipped yet.',
    packed: 'Your order #{number} is packed and waiting to be shipped.',
    shipped: 'Your order #{number} has shipped.',
    delivered: 'Our records show your order #{number} as delivered.',
    cancelled: 'Your order #{number} was cancelled.',
    tracking: 'The tracking number is {tracking}.',
    askForOrder:
      'I’m happy to check. Could you send me the order number and the e-mail address you ordered with?',
    askForNumber: 'I’m happy to check. Could you send me the order number?',
    askForEmail: 'I’m happy to check. Which e-mail address did you order with?',
    noSuchOrder:
      'I couldn’t find an order with that number and e-mail address. Could you check both against your order confirmation?',
    writeFromOrderEmail:
      'I couldn’t match those details to an order. Could you write to us from the e-mail address you ordered with?',
  },
  de: {
    greeting: 'Hallo',
    howCanWeHelp: 'Danke für Ihre Nachricht. Wie können wir helfen?',
    welcome: 'Sehr gern! Melden Sie sich, wenn wir noch etwas für Sie tun können.',
    noAnswer:
      'Danke für Ihre Nachricht. Dazu habe ich auf unseren Hilfeseiten nichts gefunden. Können Sie mir ein paar Einzelheiten nennen?',
    personHere: 'Sie schreiben jetzt mit jemandem aus unserem Team. Wie kann ich helfen?',
    personComing: 'Gern. Ich habe das an unser Team weitergegeben, und jemand antwortet Ihnen hier.',
    unfulfilled: 'Wir bereiten Ihre Bestellung #{number} vor. Sie wurde noch nicht versandt.',
    packed: 'Ihre Bestellung #{number} ist verpackt und wartet auf den Versand.',
    shipped: 'Ihre Bestellung #{number} wurde versandt.',
    delivered: 'Ihre Bestellung #{number} ist bei uns als zugestellt vermerkt.',
    cancelled: 'Ihre Bestellung #{number} wurde storniert.',
    tracking: 'Die Sendungsnummer lautet {tracking}.',
    askForOrder: 'Das prüfe ich gern. Wie lauten die Bestellnummer und die E-Mail-Adresse der Bestellung?',
    askForNumber: 'Das prüfe ich gern. Wie lautet die Bestellnummer?',
    askForEmail: 'Das prüfe ich gern. Mit welcher E-Mail-Adresse haben Sie bestellt?',
    noSuchOrder:
      'Zu dieser Nummer und E-Mail-Adresse finde ich keine Bestellung. Können Sie beides noch einmal prüfen?',
    writeFromOrderEmail:
      'Zu diesen Angaben finde ich keine Bestellung. Können Sie uns von der E-Mail-Adresse der Bestellung schreiben?',
  },
  fr: {
    greeting: 'Bonjour',
    howCanWeHelp: 'Merci de nous écrire. Comment pouvons-nous vous aider ?',
    welcome: 'Avec plaisir ! N’hésitez pas à revenir vers nous.',
    noAnswer:
      'Merci pour votre message. Je n’ai pas trouvé la réponse dans nos pages d’aide. Pourriez-vous me donner quelques précisions ?',
    personHere: 'Vous êtes en contact avec une personne de notre équipe. Comment puis-je vous aider ?',
    personComing: 'Bien sûr. J’ai transmis votre demande à notre équipe, qui vous répondra ici.',
    unfulfilled: 'Nous préparons votre commande #{number}. Elle n’a pas encore été expédiée.',
    packed: 'Votre commande #{number} est emballée et attend son expédition.',
    shipped: 'Votre commande #{number} a été expédiée.',
    delivered: 'Votre commande #{number} est indiquée comme livrée.',
    cancelled: 'Votre commande #{number} a été annulée.',
    tracking: 'Le numéro de suivi est {tracking}.',
    askForOrder:
      'Je vais vérifier. Pourriez-vous m’indiquer le numéro de commande et l’adresse e-mail utilisée ?',
    askForNumber: 'Je vais vérifier. Pourriez-vous m’indiquer le numéro de commande ?',
    askForEmail: 'Je vais vérifier. Avec quelle adresse e-mail avez-vous commandé ?',
    noSuchOrder:
      'Je ne trouve pas de commande avec ce numéro et cette adresse e-mail. Pourriez-vous les vérifier ?',
    writeFromOrderEmail:
      'Je ne trouve pas cette commande. Pourriez-vous nous écrire depuis l’adresse e-mail utilisée pour la passer ?',
  },
  nl: {
    greeting: 'Hallo',
    howCanWeHelp: 'Bedankt voor je bericht. Waarmee kunnen we helpen?',
    welcome: 'Graag gedaan! Laat het weten als we nog iets kunnen doen.',
    noAnswer:
      'Bedankt voor je bericht. Ik kon dit niet vinden op onze hulppagina’s. Kun je wat meer details geven?',
    personHere: 'Je spreekt nu met iemand van ons team. Waarmee kan ik helpen?',
    personComing: 'Natuurlijk. Ik heb dit doorgegeven aan ons team; iemand antwoordt je hier.',
    unfulfilled: 'We maken je bestelling #{number} klaar. Die is nog niet verzonden.',
    packed: 'Je bestelling #{number} is ingepakt en wacht op verzending.',
    shipped: 'Je bestelling #{number} is verzonden.',
    delivered: 'Je bestelling #{number} staat bij ons als bezorgd.',
    cancelled: 'Je bestelling #{number} is geannuleerd.',
    tracking: 'De track-en-tracecode is {tracking}.',
    askForOrder: 'Ik kijk het graag na. Wat zijn het bestelnummer en het e-mailadres van de bestelling?',
    askForNumber: 'Ik kijk het graag na. Wat is het bestelnummer?',
    askForEmail: 'Ik kijk het graag na. Met welk e-mailadres heb je besteld?',
    noSuchOrder: 'Ik vind geen bestelling met dat nummer en e-mailadres. Kun je beide controleren?',
    writeFromOrderEmail:
      'Ik vind geen bestelling met deze gegevens. Kun je ons mailen vanaf het adres waarmee je hebt besteld?',
  },
  it: {
    greeting: 'Buongiorno',
    howCanWeHelp: 'Grazie per averci scritto. Come possiamo aiutarla?',
    welcome: 'Prego! Ci scriva pure se serve altro.',
    noAnswer:
      'Grazie per il messaggio. Non ho trovato la risposta nelle nostre pagine di aiuto. Può darmi qualche dettaglio in più?',
    personHere: 'Sta parlando con una persona del nostro team. Come posso aiutarla?',
    personComing: 'Certo. Ho passato la richiesta al nostro team, che le risponderà qui.',
    unfulfilled: 'Stiamo preparando il suo ordine #{number}. Non è ancora stato spedito.',
    packed: 'Il suo ordine #{number} è imballato e in attesa di spedizione.',
    shipped: 'Il suo ordine #{number} è stato spedito.',
    delivered: 'Il suo ordine #{number} risulta consegnato.',
    cancelled: 'Il suo ordine #{number} è stato annullato.',
    tracking: 'Il codice di tracciamento è {tracking}.',
    askForOrder: 'Controllo volentieri. Può indicarmi il numero d’ordine e l’indirizzo e-mail usato?',
    askForNumber: 'Controllo volentieri. Può indicarmi il numero d’ordine?',
    askForEmail: 'Controllo volentieri. Con quale indirizzo e-mail ha ordinato?',
    noSuchOrder: 'Non trovo un ordine con quel numero e quell’indirizzo e-mail. Può ricontrollarli?',
    writeFromOrderEmail:
      'Non trovo un ordine con questi dati. Può scriverci dall’indirizzo e-mail usato per l’ordine?',
  },
  pt: {
    greeting: 'Olá',
    howCanWeHelp: 'Agradecemos a sua mensagem. Como podemos ajudar?',
    welcome: 'De nada! Se precisar de mais alguma coisa, é só dizer.',
    noAnswer:
      'Agradecemos a sua mensagem. Não encontrei a resposta nas nossas páginas de ajuda. Pode dar mais alguns detalhes?',
    personHere: 'Agora é uma pessoa que responde. Como posso ajudar?',
    personComing: 'Claro. Já encaminhei a conversa, e uma pessoa vai responder aqui.',
    unfulfilled: 'O seu pedido #{number} está em preparação e ainda não foi enviado.',
    packed: 'O seu pedido #{number} está embalado e aguarda o envio.',
    shipped: 'O seu pedido #{number} foi enviado.',
    delivered: 'O seu pedido #{number} consta como entregue.',
    cancelled: 'O seu pedido #{number} foi cancelado.',
    tracking: 'O código de rastreio é {tracking}.',
    askForOrder: 'Vou verificar. Pode indicar o número do pedido e o e-mail usado na compra?',
    askForNumber: 'Vou verificar. Pode indicar o número do pedido?',
    askForEmail: 'Vou verificar. Qual foi o e-mail usado na compra?',
    noSuchOrder: 'Não encontrei um pedido com esse número e esse e-mail. Pode confirmar os dois?',
    writeFromOrderEmail:
      'Não encontrei um pedido com esses dados. Pode escrever a partir do e-mail usado na compra?',
  },
  es: {
    greeting: 'Hola',
    howCanWeHelp: 'Gracias por escribirnos. ¿En qué podemos ayudarte?',
    welcome: '¡De nada! Escríbenos si necesitas algo más.',
    noAnswer:
      'Gracias por tu mensaje. No he encontrado la respuesta en nuestras páginas de ayuda. ¿Puedes darme algunos detalles más?',
    personHere: 'Estás hablando con una persona de nuestro equipo. ¿En qué puedo ayudarte?',
    personComing: 'Claro. Se lo he pasado a nuestro equipo y una persona te responderá aquí.',
    unfulfilled: 'Estamos preparando tu pedido #{number}. Todavía no se ha enviado.',
    packed: 'Tu pedido #{number} está empaquetado y a la espera de envío.',
    shipped: 'Tu pedido #{number} ya se ha enviado.',
    delivered: 'Tu pedido #{number} nos consta como entregado.',
    cancelled: 'Tu pedido #{number} se canceló.',
    tracking: 'El número de seguimiento es {tracking}.',
    askForOrder: 'Lo compruebo con gusto. ¿Me indicas el número de pedido y el correo con el que compraste?',
    askForNumber: 'Lo compruebo con gusto. ¿Me indicas el número de pedido?',
    askForEmail: 'Lo compruebo con gusto. ¿Con qué correo hiciste el pedido?',
    noSuchOrder: 'No encuentro un pedido con ese número y ese correo. ¿Puedes revisar ambos?',
    writeFromOrderEmail:
      'No encuentro un pedido con esos datos. ¿Puedes escribirnos desde el correo con el que compraste?',
  },
};
