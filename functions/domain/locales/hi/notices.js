export default {
  task_posted: {
    title: 'काम पोस्ट हो गया',
    body: '{{reference}} का पेमेंट मिल गया। कोर्ट के रनर अब इसे देख सकते हैं।',
  },
  task_accepted: {
    title: 'रनर ने आपका काम ले लिया',
    body: '{{reference}} के लिए रनर मिल गया। {{at, instant}} तक रद्द करने पर पूरा रिफंड मिलेगा।',
  },
  task_on_the_way: {
    title: 'रनर रास्ते में है',
    body: '{{reference}} का रनर कोर्ट के लिए निकल गया है।',
  },
  task_at_court: {
    title: 'रनर कोर्ट पहुँच गया',
    body: '{{reference}} का रनर कोर्ट पहुँच गया है।',
  },
  task_submitted: {
    title: 'फाइलिंग हो गई: रसीद तैयार है',
    body: '{{reference}} की रसीद देखकर कन्फ़र्म करें या शिकायत करें। {{at, instant}} को यह अपने आप कन्फ़र्म हो जाएगा।',
  },
  task_completed: {
    title: 'काम पूरा हुआ',
    body: '{{reference}} पूरा मान लिया गया है। रसीद और फाइलिंग रिकॉर्ड काम के साथ मिलते रहेंगे।',
  },
  task_cancelled: {
    title: 'काम रद्द हो गया',
    body: '{{reference}} रद्द हो गया है। इसमें अब न कुछ फाइल करना है, न खर्च।',
  },
  task_expired: {
    title: 'फाइलिंग नहीं हुई: रनर नहीं मिला',
    body: 'फाइलिंग की तारीख तक {{reference}} किसी रनर ने नहीं लिया, इसलिए यह पूरे रिफंड के साथ रद्द हो गया। आप इसे दोबारा पोस्ट कर सकते हैं।',
  },
  task_abandoned: {
    title: 'फाइलिंग नहीं हुई: रनर ने काम छोड़ दिया',
    body: 'रनर {{reference}} पूरा नहीं कर सका। यह पूरे रिफंड के साथ रद्द हो गया। आप इसे दोबारा पोस्ट कर सकते हैं।',
  },
  blocker_reported: {
    title: 'रनर का काम रुक गया है',
    body: '{{reference}} रुक गया है। वजह देखने के लिए इसे अभी खोलें।',
  },
  blocker_cleared: {
    title: 'फाइलिंग आगे बढ़ सकती है',
    body: '{{reference}} की रुकावट दूर हो गई है।',
  },
  document_corrected: {
    title: 'सुधारा हुआ कागज़ आया है',
    body: 'वकील ने {{reference}} में एक कागज़ जोड़ा है। प्रिंट या फाइल करने से पहले लिस्ट देख लें।',
  },
  message_received: {
    title: 'नया मैसेज',
    body: '{{reference}} पर आपके लिए मैसेज है।',
  },
  receipt_voided: {
    title: 'रसीद खारिज हुई',
    body: 'दस्ती ने {{reference}} की रसीद गलत पाई। रनर को सही रसीद अपलोड करनी होगी।',
  },
  no_runner_warning: {
    title: 'आज की फाइलिंग, पर रनर नहीं मिला',
    body: '{{reference}} आज फाइल होना है और अभी किसी ने नहीं लिया। इसे पूरे रिफंड के साथ रद्द करके दूसरे तरीके से फाइल किया जा सकता है।',
  },
  not_at_court_warning: {
    title: 'आज की फाइलिंग, पर रनर कोर्ट नहीं पहुँचा',
    body: '{{reference}} का रनर अभी कोर्ट नहीं पहुँचा है। समय रहते उससे पूछ लें।',
  },
  auto_confirm_reminder: {
    title: 'अपनी रसीद देख लें',
    body: '{{reference}} {{at, instant}} को अपने आप कन्फ़र्म हो जाएगा। कोई दिक्कत हो तो उससे पहले शिकायत करें।',
  },
  copy_ready: {
    title: 'सर्टिफाइड कॉपी की तारीख',
    body: 'कोर्ट के मुताबिक {{reference}} की कॉपी {{date, calendarDate}} को तैयार होनी है।',
  },
  court_closed: {
    title: 'फाइलिंग की तारीख को कोर्ट बंद है',
    body: '{{reference}} की फाइलिंग की तारीख {{date, calendarDate}} को अब कोर्ट बंद है।',
  },
  payment_failed: {
    title: 'पेमेंट फेल: काम पोस्ट नहीं हुआ',
    body: 'बैंक ने {{reference}} का पेमेंट मना कर दिया। आपका ड्राफ्ट सेव है, दोबारा पेमेंट कर सकते हैं।',
  },
  payment_unconfirmed: {
    title: 'पेमेंट का जवाब नहीं आया',
    body: 'बैंक ने {{reference}} के {{amountPaise, rupees}} कन्फ़र्म नहीं किए, इसलिए काम पोस्ट नहीं हुआ। दो बार पैसे कटने पर रिफंड अपने आप होगा।',
  },
  payment_unused: {
    title: 'एक पेमेंट लौटाया जा रहा है',
    body: '{{reference}} के {{amountPaise, rupees}} तब पहुँचे जब उनकी ज़रूरत नहीं रही, और उनसे कोई काम पोस्ट नहीं हुआ। पूरा रिफंड किया जा रहा है।',
  },
  refund_started: {
    title: 'रिफंड भेजा जा रहा है',
    body: '{{reference}} के {{amountPaise, rupees}} उसी खाते में लौटाए जा रहे हैं जिससे पेमेंट हुआ था।',
  },
  refund_completed: {
    title: 'रिफंड हो गया',
    body: '{{reference}} के {{amountPaise, rupees}} लौटा दिए गए हैं। बैंक में दिखने में कुछ दिन लग सकते हैं।',
  },
  refund_stuck: {
    title: 'एक रिफंड अटका हुआ है',
    body: '{{reference}} का {{amountPaise, rupees}} का रिफंड नहीं हो पा रहा।',
  },
  earning_created: {
    title: 'आपकी कमाई जुड़ गई',
    body: '{{reference}} के {{amountPaise, rupees}} आपकी कमाई में जुड़ गए हैं।',
  },
  earning_reversed: {
    title: 'एक कमाई वापस ली गई',
    body: 'रिफंड के बाद {{reference}} के {{amountPaise, rupees}} वापस लिए गए हैं। पूरी जानकारी कमाई में देखें।',
  },
  court_fee_claimed: {
    title: 'कोर्ट फीस का हिसाब बाकी है',
    body: '{{reference}} के रनर ने काउंटर पर {{amountPaise, rupees}} देने की जानकारी दी है।',
  },
  court_fee_settled: {
    title: 'कोर्ट फीस का हिसाब हो गया',
    body: 'दस्ती ने {{reference}} की कोर्ट फीस के आपके क्लेम पर फ़ैसला कर दिया है। नतीजा काम में देखें।',
  },
  court_fee_rejected: {
    title: 'कोर्ट फीस का क्लेम मंज़ूर नहीं हुआ',
    body: 'वजह देखने के लिए {{reference}} खोलें। सही सबूत के साथ दोबारा क्लेम कर सकते हैं।',
  },
  payout_paid: {
    title: 'भुगतान भेज दिया गया',
    body: '{{amountPaise, rupees}} आपकी UPI ID पर भेज दिए गए हैं। बैंक रेफ़रेंस कमाई में देखें।',
  },
  upi_changed: {
    title: 'आपकी UPI ID बदली गई',
    body: 'अब भुगतान उस नई UPI ID पर जाएगा जो कमाई में दिख रही है। अगर यह आपने नहीं बदली, तो तुरंत दस्ती को बताएँ।',
  },
  dispute_opened: {
    title: 'शिकायत दर्ज हुई',
    body: '{{reference}} पर शिकायत दर्ज हुई है। निपटारा होने तक कन्फ़र्मेशन और भुगतान रुके रहेंगे।',
  },
  dispute_withdrawn: {
    title: 'शिकायत वापस ली गई',
    body: '{{reference}} पर की गई शिकायत वापस ले ली गई है।',
  },
  dispute_resolved: {
    title: 'शिकायत का निपटारा हुआ',
    body: 'दस्ती ने {{reference}} की शिकायत निपटा दी है। नतीजा देखने के लिए काम खोलें।',
  },
  verification_submitted: {
    title: 'एक वेरिफ़िकेशन जाँच के लिए आया है',
    body: '“ID की जाँच” में नई अर्ज़ी आई है।',
  },
  verification_approved: {
    title: 'आपका वेरिफ़िकेशन हो गया',
    body: 'दस्ती ने आपकी जानकारी मंज़ूर कर ली है। अब आप काम शुरू कर सकते हैं।',
  },
  verification_rejected: {
    title: 'वेरिफ़िकेशन मंज़ूर नहीं हुआ',
    body: 'वजह देखने और जानकारी दोबारा भेजने के लिए दस्ती खोलें।',
  },
  account_suspended: {
    title: 'आपका खाता सस्पेंड है',
    body: 'आप अपना खाता और पैसों का हिसाब अब भी देख सकते हैं। दोबारा जाँच के लिए दस्ती को लिखें।',
  },
  account_restored: {
    title: 'आपका खाता फिर चालू है',
    body: 'आप पहले की तरह दस्ती इस्तेमाल कर सकते हैं।',
  },
  deletion_requested: {
    title: 'खाता डिलीट करने की अर्ज़ी आई है',
    body: 'यह अर्ज़ी “ध्यान दें” में है।',
  },
};
