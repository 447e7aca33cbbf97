// Invented players, in batting order. The last five bowl and the third keeps wicket.
const splitNames = (names) => names.split(/,\s+/);

export const SQUADS = {
  Nepal: splitNames(`Prabin Gharti, Sujal Lamsal, Nabin Rokka, Ritesh Dangol, Utsav Kunwar,
    Milan Tharu, Ayush Bogati, Dorje Ghale, Sabin Luitel, Roshan Mahato, Kiran Jirel`),
  Scotland: splitNames(`Ewan Strachan, Rory Dalgleish, Callum Birrell, Angus Tolmie, Finn Laidlaw,
    Lewis Geddes, Murdo Rennie, Blair Kinnaird, Struan Moffat, Innes Baird, Logan Pirie`),
  Namibia: splitNames(`Tangeni Amutenya, Ruan Visagie, Petrus Shilongo, Dian Kotze, Elias Nangolo,
    Henk Maritz, Simon Haufiku, Wian Brandt, Lukas Iipinge, Marco Diergaardt, Josef Nekongo`),
  Oman: splitNames(`Hamed Rawahi, Nikhil Asher, Yasir Balushi, Tariq Hinai, Varun Toprani,
    Salim Kindi, Adeel Warsi, Nasser Harthy, Kunal Ved, Faris Lawati, Majid Siyabi`),
};
