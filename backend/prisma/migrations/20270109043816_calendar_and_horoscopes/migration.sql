-- CreateEnum
CREATE TYPE "HolidayScope" AS ENUM ('national', 'regional', 'community', 'women', 'education', 'disability');

-- CreateEnum
CREATE TYPE "Sign" AS ENUM ('aries', 'taurus', 'gemini', 'cancer', 'leo', 'virgo', 'libra', 'scorpio', 'sagittarius', 'capricorn', 'aquarius', 'pisces');

-- CreateTable
CREATE TABLE "BsYear" (
    "year" INTEGER NOT NULL,
    "monthLengths" INTEGER[],

    CONSTRAINT "BsYear_pkey" PRIMARY KEY ("year")
);

-- CreateTable
CREATE TABLE "CalendarEvent" (
    "id" TEXT NOT NULL,
    "bsDate" TEXT NOT NULL,
    "nameEn" TEXT NOT NULL,
    "nameNe" TEXT NOT NULL,
    "scope" "HolidayScope" NOT NULL,
    "isHoliday" BOOLEAN NOT NULL,

    CONSTRAINT "CalendarEvent_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "Tithi" (
    "bsDate" TEXT NOT NULL,
    "number" INTEGER NOT NULL,

    CONSTRAINT "Tithi_pkey" PRIMARY KEY ("bsDate")
);

-- CreateTable
CREATE TABLE "DayOffRule" (
    "startsOn" DATE NOT NULL,
    "weekdays" INTEGER[],

    CONSTRAINT "DayOffRule_pkey" PRIMARY KEY ("startsOn")
);

-- CreateTable
CREATE TABLE "Horoscope" (
    "date" DATE NOT NULL,
    "sign" "Sign" NOT NULL,
    "language" "Language" NOT NULL,
    "text" TEXT NOT NULL,

    CONSTRAINT "Horoscope_pkey" PRIMARY KEY ("date","sign","language")
);

-- CreateTable
CREATE TABLE "Compatibility" (
    "signA" "Sign" NOT NULL,
    "signB" "Sign" NOT NULL,
    "score" INTEGER NOT NULL,
    "noteEn" TEXT NOT NULL,
    "noteNe" TEXT NOT NULL,

    CONSTRAINT "Compatibility_pkey" PRIMARY KEY ("signA","signB")
);

-- CreateIndex
CREATE UNIQUE INDEX "CalendarEvent_bsDate_nameEn_key" ON "CalendarEvent"("bsDate", "nameEn");
